import type { JSX } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { nameFault, tidyLine } from '../../protocol/names';
import type { NewRequest, Topics } from '../../protocol/queue';
import { t } from '../strings';
import { Title } from '../ui/Title';
import { NameField } from './NameField';
import { TopicField } from './TopicField';

export type Details = Pick<NewRequest, 'customerName' | 'skillId'>;

type Props = {
  topics: Topics['items'];
  initial: Details;
  onDone: (details: Details) => void;
};

export function DetailsForm({ topics, initial, onDone }: Props): JSX.Element {
  const [typedName, setTypedName] = useState(initial.customerName);
  const [skillId, setSkillId] = useState(initial.skillId);
  const [tried, setTried] = useState(false);
  const nameField = useRef<HTMLInputElement>(null);
  const customerName = tidyLine(typedName);
  const fault = nameFault(customerName);

  function submit(event: Event): void {
    event.preventDefault();
    setTried(true);
    if (fault) {
      nameField.current?.focus();
    } else if (skillId) {
      onDone({ customerName, skillId });
    }
  }

  return (
    <form noValidate onSubmit={submit}>
      <div class="intro">
        <Title text={t('detailsTitle')} />
        <p class="lead">{t('detailsText')}</p>
      </div>
      <NameField
        inputRef={nameField}
        value={typedName}
        fault={tried ? fault : null}
        onChange={setTypedName}
      />
      <TopicField
        topics={topics}
        value={skillId}
        missing={tried && !skillId}
        onChange={setSkillId}
      />
      <div class="actions">
        <button class="button primary">{t('continue')}</button>
      </div>
    </form>
  );
}
