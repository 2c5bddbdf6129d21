import Coins from 'lucide-react-native/icons/coins';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import {
  CurrencySheet,
  GroupLabel,
  ListGroup,
  ListRow,
  OptionSheet,
  useSheet,
} from '../../../components';
import { MinimumPriceRow } from '../../settings/MinimumPriceRow';
import { useDraftState } from './draftContext';
import type { Question } from './questions';
import { TableSelectorRow } from './TableSelectorRow';

type PreviewOptionsProps = {
  questions: readonly Question[];
  /** Absent when the file states the currency of every price. */
  assumedCurrency?: string;
  onColumnsPress: () => void;
};

function AnswerRow({ question }: { question: Question }): ReactElement {
  const { optionName, icon, topic, title, answers } = question;
  const { options, updateOptions } = useDraftState();
  const sheet = useSheet();
  const selectedAnswer = answers.find(({ changes }) => changes[optionName] === options[optionName]);
  return (
    <>
      <ListRow icon={icon} title={topic} value={selectedAnswer?.label} onPress={sheet.open} />
      <OptionSheet
        {...sheet.props}
        title={title}
        options={answers.map(({ reading, label }) => ({
          value: label,
          label: reading,
          description: label,
        }))}
        value={selectedAnswer?.label}
        onChange={(value) =>
          updateOptions({ ...answers.find(({ label }) => label === value)?.changes })
        }
      />
    </>
  );
}

function CurrencyRow({ assumedCurrency }: { assumedCurrency: string }): ReactElement {
  const { options, updateOptions } = useDraftState();
  const sheet = useSheet();
  const value = options.currency ?? assumedCurrency;
  return (
    <>
      <ListRow
        icon={Coins}
        iconTone={options.currency === null ? 'warning' : undefined}
        title="Which currency?"
        subtitle="The file doesn’t say for sure"
        value={value}
        onPress={sheet.open}
      />
      <CurrencySheet
        {...sheet.props}
        title="The prices are in"
        value={value}
        onChange={(currency) => updateOptions({ currency })}
      />
    </>
  );
}

export function PreviewOptions({
  questions,
  assumedCurrency,
  onColumnsPress,
}: PreviewOptionsProps): ReactElement {
  const { draft, options, updateOptions } = useDraftState();
  return (
    <>
      <GroupLabel title="Options" />
      <ListGroup>
        {draft.tables.length > 1 && <TableSelectorRow />}
        {assumedCurrency !== undefined && <CurrencyRow assumedCurrency={assumedCurrency} />}
        {questions.map((question) => (
          <AnswerRow key={question.optionName} question={question} />
        ))}
        <MinimumPriceRow
          value={options.minimumItemPrice}
          description="Cheaper things in this file aren’t added."
          onChange={(minimumItemPrice) => updateOptions({ minimumItemPrice })}
        />
        <ListRow
          icon={Columns3}
          title="Columns"
          value={`${Object.keys(options.mapping).length} matched`}
          onPress={onColumnsPress}
        />
      </ListGroup>
    </>
  );
}
