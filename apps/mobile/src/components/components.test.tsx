import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Joi from 'joi';
import { ValidationError } from '@inventory/core';
import { AccessibilityInfo } from 'react-native';
import { Path } from 'react-native-svg';
import { toast } from 'sonner-native';
import {
  BarChart,
  BottomSheet,
  Button,
  CodeField,
  CurrencyField,
  DateField,
  DonutChart,
  FormSheet,
  LineChart,
  ListRow,
  showToast,
  Text,
  TextField,
  UiProvider,
} from '.';
import { createFakeDevice } from '../../test/fakes/fakeDevice';
import { DeviceServicesContext } from '../device/DeviceServicesContext';
import { ControlledField, itemNameSchema, useSaveHandler, useSchemaForm } from '../forms';
import { LIGHT_COLORS } from '../theme/colors';

function renderComponent(element) {
  const { services } = createFakeDevice({ currentTime: '2027-01-08T12:00:00Z' });
  const wrapper = ({ children }) => (
    <DeviceServicesContext value={services}>
      <UiProvider appearance="light">{children}</UiProvider>
    </DeviceServicesContext>
  );
  render(element, { wrapper });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(300));
}

function touchChart(element, eventName, locationX, locationY = 0) {
  fireEvent(element, eventName, { nativeEvent: { locationX, locationY } });
}

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  act(() => void toast.dismiss());
  await finishAnimations();
  jest.useRealTimers();
});

describe('a sheet', () => {
  function SiblingSheets({ openTitle }) {
    return ['First', 'Second'].map((title) => (
      <BottomSheet key={title} title={title} isOpen={title === openTitle} onClose={jest.fn()} />
    ));
  }

  test('opens only after its closing sibling is gone', async () => {
    renderComponent(<SiblingSheets openTitle="Second" />);

    screen.rerender(<SiblingSheets openTitle="First" />);

    expect(screen.queryByText('First')).toBeNull();
    expect(await screen.findByText('First')).toBeOnTheScreen();
  });

  test('with a changed form closes only after Discard', async () => {
    const onClose = jest.fn();
    renderComponent(<FormSheet title="Mark as sold" isOpen isDirty onClose={onClose} />);

    pressButton('Close sheet');
    expect(onClose).not.toHaveBeenCalled();
    pressButton('Discard');
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });
});

describe('a field', () => {
  test('announces its error to screen readers', () => {
    renderComponent(<TextField label="Name" value="" error="Enter a name." onChange={jest.fn()} />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a name.');
  });

  test('finds a currency by its name', () => {
    const onChange = jest.fn();
    renderComponent(<CurrencyField label="Currency" value="USD" onChange={onChange} />);

    pressButton('Currency, USD');
    fireEvent.changeText(screen.getByLabelText('Search currencies'), 'kuwait');
    fireEvent.press(screen.getByRole('radio'));

    expect(onChange).toHaveBeenCalledWith('KWD');
  });

  test('sets the current date with the Today button', () => {
    const onChange = jest.fn();
    renderComponent(<DateField label="Date" value="2026-03-14" onChange={onChange} />);
    pressButton('Date, Mar 14, 2026');

    pressButton('Today');

    expect(onChange).toHaveBeenCalledWith('2027-01-08');
  });

  test('completes a code that is pasted with a space', () => {
    const onComplete = jest.fn();
    renderComponent(
      <CodeField label="Code" value="" onChange={jest.fn()} onComplete={onComplete} />,
    );

    fireEvent.changeText(screen.getByLabelText('Code'), '481 207');

    expect(onComplete).toHaveBeenCalledWith('481207');
  });
});

describe('saving a form', () => {
  function NameForm({ save }) {
    const form = useSchemaForm(Joi.object({ name: itemNameSchema }), { name: 'Desk' });
    return (
      <>
        <ControlledField
          form={form}
          name="name"
          render={(field) => <TextField {...field} label="Name" />}
        />
        <Button label="Save" onPress={useSaveHandler(form, save)} />
      </>
    );
  }

  test('saves once on a double tap', async () => {
    const save = jest.fn();
    renderComponent(<NameForm save={save} />);

    pressButton('Save');
    await finishAnimations();
    pressButton('Save');
    await finishAnimations();

    expect(save).toHaveBeenCalledTimes(1);
  });

  test('shows a violated rule at its field', async () => {
    const error = new ValidationError('duplicate_id', 'Duplicate ID', 'name');
    renderComponent(<NameForm save={() => Promise.reject(error)} />);

    pressButton('Save');

    expect(await screen.findByHintText('This has already been saved.')).toHaveDisplayValue('Desk');
  });

  test('shows any other failure in a toast', async () => {
    renderComponent(<NameForm save={() => Promise.reject(new Error('SQLITE_FULL'))} />);

    pressButton('Save');

    expect(await screen.findByText('That couldn’t be saved. Try again.')).toBeOnTheScreen();
  });
});

describe('a chart', () => {
  const points = [
    { date: '2026-01-08', valueMinor: 100_000 },
    { date: '2027-01-08', valueMinor: 75_000 },
  ];
  const lineChart = <LineChart title="Value" points={points} currency="USD" />;
  const data = [
    { label: 'Home', axisLabel: 'H', value: 60, valueText: '$60', hexColor: '#C2621B' },
    { label: 'Toys', axisLabel: 'T', value: 40, valueText: '$40', hexColor: '#D0433A' },
  ];

  test('draws its line before the first layout event', () => {
    renderComponent(lineChart);

    const strokes = screen.UNSAFE_getAllByType(Path).map((path) => path.props.stroke);

    expect(strokes).toContain('#0E6B4C');
  });

  test('summarizes its line for screen readers', () => {
    renderComponent(lineChart);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Value: $1,000 on Jan 8, 2026, $750 on Jan 8, 2027',
    );
  });

  test('shows the value of the touched point', () => {
    renderComponent(lineChart);

    touchChart(screen.getByRole('img'), 'responderGrant', 5);

    expect(screen.getByText('$1,000')).toBeOnTheScreen();
  });

  test('hides the touched value when the screen starts to scroll', () => {
    renderComponent(lineChart);
    touchChart(screen.getByRole('img'), 'responderGrant', 5);

    touchChart(screen.getByRole('img'), 'responderTerminate', 5);

    expect(screen.queryByText('$1,000')).toBeNull();
  });

  test('selects the bar from which the finger lifts', () => {
    const onSelect = jest.fn();
    renderComponent(<BarChart title="Spending" bars={data} onSelect={onSelect} />);

    touchChart(screen.getByRole('img'), 'responderRelease', 5);

    expect(onSelect).toHaveBeenCalledWith(0);
  });

  test('summarizes its slices for screen readers', () => {
    renderComponent(
      <DonutChart title="Spending" slices={data} centerValue="$100" centerLabel="spent" />,
    );

    expect(screen.getByRole('img')).toHaveAccessibleName('Spending: Home $60, Toys $40');
  });
});

test('a row with a switch reports its state to screen readers', () => {
  renderComponent(
    <ListRow title="Weekly recap" accessory="switch" isChecked onPress={jest.fn()} />,
  );

  expect(screen.getByRole('switch', { name: 'Weekly recap' })).toBeChecked();
});

test('a toast runs its action when that is pressed', () => {
  const onUndo = jest.fn();
  renderComponent(<Text>Inventory</Text>);
  act(() => showToast('Deleted', { label: 'Undo', onPress: onUndo }));

  pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('a disabled button uses an opaque color pair that has a contrast of 4.5', () => {
  renderComponent(<Button label="Needs connection" isDisabled onPress={jest.fn()} />);

  expect(screen.getByText('Needs connection')).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
  expect(screen.getByRole('button')).toHaveStyle({
    backgroundColor: LIGHT_COLORS.surfaceMuted,
    opacity: undefined,
  });
});
