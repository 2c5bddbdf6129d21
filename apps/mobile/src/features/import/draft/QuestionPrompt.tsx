import type { ReactElement } from 'react';
import { EmptyState, ListGroup, ListRow } from '../../../components';
import { useDraftState } from './draftContext';
import type { Question } from './questions';

export function QuestionPrompt({ question }: { question: Question }): ReactElement {
  const { updateOptions } = useDraftState();
  return (
    <EmptyState
      icon={question.icon}
      title={question.title}
      message="It could be read either way. We’ll use your answer for the whole file."
    >
      <ListGroup>
        {question.answers.map(({ reading, label, changes }) => (
          <ListRow
            key={label}
            title={reading}
            subtitle={label}
            onPress={() => updateOptions(changes)}
          />
        ))}
      </ListGroup>
    </EmptyState>
  );
}
