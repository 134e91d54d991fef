import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { OptionList } from '@/components/ui/OptionList';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { getQuestionId, isAnswered } from '@/domain/import/questions';

import type { ImportStepProps } from './stepProps';

export function QuestionsStep({ flow, draft, proposal }: ImportStepProps): ReactElement {
  const { questions } = proposal;
  const [answers, setAnswers] = useState(draft.answers);
  return (
    <Screen
      footer={
        <Columns>
          <Button
            variant="outline"
            label="Columns"
            onPress={() =>
              flow.setStep({ name: 'columns', draft: { ...draft, answers }, proposal })
            }
          />
          <Button
            label="Continue"
            isDisabled={!questions.every((question) => isAnswered(question, answers))}
            onPress={() => flow.readDraft({ ...draft, answers })}
          />
        </Columns>
      }
    >
      <ScreenTitle
        title={questions.length === 1 ? 'One question' : 'A few questions'}
        subtitle="The file can be read in more than one way"
      />
      {questions.map((question) => {
        const id = getQuestionId(question);
        return (
          <View key={id} className="mt-2 gap-2">
            <Text role="heading">{question.prompt}</Text>
            <OptionList
              options={question.options}
              value={answers[id]}
              onChange={(value) => setAnswers({ ...answers, [id]: value })}
            />
          </View>
        );
      })}
    </Screen>
  );
}
