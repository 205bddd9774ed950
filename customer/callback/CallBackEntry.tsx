import { checkmarkCircleOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useRef, useState } from 'preact/hooks';
import type { NewCallBack } from '../../protocol/followUps';
import { nameFault, tidyLine } from '../../protocol/names';
import type { Topics } from '../../protocol/queue';
import { type Address, topicIdFor } from '../address';
import { NameField } from '../entry/NameField';
import { TopicField } from '../entry/TopicField';
import { request } from '../http';
import { currentLanguage } from '../language';
import { t } from '../strings';
import { Message } from '../ui/Message';
import { Title } from '../ui/Title';
import { CallBackForm } from './CallBackForm';

type Props = {
  address: Pick<Address, 'slug' | 'name' | 'topic'>;
  topics: Topics['items'];
  /** A personal link's code, which stands for the name. */
  link?: string;
  onBack: () => void;
};

/** "Call me back" without joining the queue, from the form to its confirmation. */
export function CallBackEntry({
  address,
  topics,
  link,
  onBack,
}: Props): JSX.Element {
  const [name, setName] = useState(address.name);
  const [skillId, setSkillId] = useState(topicIdFor(topics, address.topic));
  const [tried, setTried] = useState(false);
  const [asked, setAsked] = useState(false);
  const nameField = useRef<HTMLInputElement>(null);
  const fault = link ? null : nameFault(tidyLine(name));

  async function ask(callAddress: string): Promise<void> {
    setTried(true);
    if (fault) {
      nameField.current?.focus();
    } else if (skillId) {
      const body: NewCallBack = {
        ...(link ? { link } : { customerName: name }),
        skillId,
        callAddress,
        language: currentLanguage(),
      };
      await request('POST', `/orgs/${address.slug}/callbacks`, { body });
      setAsked(true);
    }
  }

  if (asked) {
    return (
      <Message
        icon={checkmarkCircleOutline}
        title={t('callbackTitle')}
        text={t('callbackText')}
      />
    );
  }
  return (
    <CallBackForm ask={ask} onCancel={onBack}>
      <Title text={t('callMeBack')} />
      {!link && (
        <NameField
          inputRef={nameField}
          value={name}
          fault={tried ? fault : null}
          onChange={setName}
        />
      )}
      {topics.length > 1 && (
        <TopicField
          topics={topics}
          value={skillId}
          missing={tried && !skillId}
          onChange={setSkillId}
        />
      )}
    </CallBackForm>
  );
}
