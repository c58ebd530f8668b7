import type { Message } from '@cranny/api-client';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/lib/theme';

import { CallButtons } from './EmergencyCard';
import { QuickReplies } from './QuickReplies';

type AdvisorTextProps = { message: Message; onReply?: (text: string) => void };

export function AdvisorText({ message, onReply }: AdvisorTextProps) {
  return (
    <View style={styles.message}>
      <Text variant="bodyLarge" selectable>
        {message.text}
      </Text>
      <CallButtons phoneNumbers={message.phoneNumbers} />
      {onReply && <QuickReplies replies={message.quickReplies} onReply={onReply} />}
    </View>
  );
}

const styles = StyleSheet.create({ message: { gap: spacing.md } });
