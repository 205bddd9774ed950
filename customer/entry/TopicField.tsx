import type { JSX } from 'preact';
import type { Topics } from '../../protocol/queue';
import { t } from '../strings';

type Props = {
  topics: Topics['items'];
  value: string;
  missing?: boolean;
  onChange: (skillId: string) => void;
};

export function TopicField({
  topics,
  value,
  missing,
  onChange,
}: Props): JSX.Element {
  return (
    <fieldset class="field">
      <legend>{t('topic')}</legend>
      <p class="error" role="alert">
        {missing && t('topicMissing')}
      </p>
      {topics.map(topic => (
        <label key={topic.id} class="choice">
          <input
            type="radio"
            name="topic"
            checked={topic.id === value}
            onChange={() => onChange(topic.id)}
          />
          <bdi>{topic.name}</bdi>
        </label>
      ))}
    </fieldset>
  );
}
