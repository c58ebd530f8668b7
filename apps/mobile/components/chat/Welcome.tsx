import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmergencyLink } from '@/components/emergency';
import { Illustration, Text } from '@/components/ui';
import { useHasDraftPhotos } from '@/lib/conversations/drafts';
import { sendText } from '@/lib/outbox/actions';
import { useIsOnline } from '@/lib/query/connectivity';
import { spacing } from '@/lib/theme';

import { AiNotice } from './AiNotice';
import { ConsentCard } from './HostedConsent';
import { runSend } from './runSend';
import { Suggestions } from './Suggestions';

/** The content of a chat without messages. */
export function Welcome({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation('chat');
  const hasPhotos = useHasDraftPhotos(conversationId);
  const isOnline = useIsOnline();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <AiNotice />
      <ConsentCard />
      <View style={styles.introduction}>
        <Illustration name="search" size={96} />
        <Text variant="title" role="heading" style={styles.title}>
          {t(hasPhotos ? 'welcome.photoTitle' : 'welcome.title')}
        </Text>
        <Text variant="bodyLarge" color="textMuted">
          {t(hasPhotos ? 'welcome.photoMessage' : 'welcome.message')}
        </Text>
      </View>
      {!hasPhotos && <Suggestions onSelect={(text) => runSend(sendText(conversationId, text))} />}
      <View style={styles.link}>{isOnline && <EmergencyLink />}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm },
  link: { alignItems: 'flex-start' },
});
