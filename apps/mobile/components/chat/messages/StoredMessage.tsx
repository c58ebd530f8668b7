import type { Message } from '@cranny/api-client';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { sendText } from '@/lib/outbox/actions';

import { runSend } from '../runSend';
import { AdvisorText } from './AdvisorText';
import { EmergencyCard } from './EmergencyCard';
import { IdentificationCard } from './IdentificationCard';
import { PlanCard } from './PlanCard';
import { QuestionMessage } from './QuestionMessage';
import { UserBubble } from './UserBubble';

type StoredMessageProps = { message: Message; prompt: Message | undefined; isCurrent: boolean };

export const StoredMessage = memo(function StoredMessage({
  message,
  prompt,
  isCurrent,
}: StoredMessageProps) {
  const { t } = useTranslation();
  const { conversationId, text, identification, plan, question } = message;
  const onReply = isCurrent
    ? (reply: string) => runSend(sendText(conversationId, reply))
    : undefined;

  if (message.role === 'user') {
    const photos = message.imageUrls.map((url) => ({ fileName: null, url }));
    return <UserBubble text={text} photos={photos} />;
  }
  if (identification) return <IdentificationCard identification={identification} text={text} />;
  if (plan) return <PlanCard plan={plan} />;
  if (question) return <QuestionMessage question={question} onReply={onReply} />;
  if (message.isEmergency) return <EmergencyCard text={text} phoneNumbers={message.phoneNumbers} />;
  if (message.kind === 'error') {
    return (
      <Notice tone="warning" message={text}>
        {isCurrent && prompt && (
          <Button
            variant="outline"
            size="small"
            label={t('retry')}
            onPress={() => runSend(sendText(conversationId, prompt.text, prompt.imageUrls))}
          />
        )}
      </Notice>
    );
  }
  return <AdvisorText message={message} onReply={onReply} />;
});
