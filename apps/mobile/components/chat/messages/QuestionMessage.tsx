import type { AnswerOption, Question } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Picture, Text } from '@/components/ui';
import { spacing } from '@/lib/theme';

import { QuickReplies } from './QuickReplies';

type QuestionMessageProps = {
  question: Question;
  /** Absent once the question has been answered, which hides the options. */
  onReply?: (text: string) => void;
};

export function QuestionMessage({ question, onReply }: QuestionMessageProps) {
  const { t } = useTranslation('chat');
  const { number, introduction, text, options } = question;
  const pictureOptions = options.filter((option) => option.plateUrl);
  const textReplies = options.filter((option) => !option.plateUrl).map((option) => option.text);
  return (
    <View testID="question" style={styles.message}>
      <View style={styles.texts}>
        <Text variant="captionStrong" color="textMuted">
          {number === null ? t('question.optional') : t('question.number', { number })}
        </Text>
        <Text variant="bodyLarge">
          {introduction ? `${introduction} ` : ''}
          <Text variant="bodyLargeStrong">{text}</Text>
        </Text>
      </View>
      {onReply && pictureOptions.length > 0 && (
        <PictureOptions options={pictureOptions} onReply={onReply} />
      )}
      {onReply && <QuickReplies replies={textReplies} onReply={onReply} />}
    </View>
  );
}

type PictureOptionsProps = { options: AnswerOption[]; onReply: (text: string) => void };

function PictureOptions({ options, onReply }: PictureOptionsProps) {
  return (
    <View style={styles.grid}>
      {options.map(({ text, plateUrl, category }) => (
        <Card key={text} label={text} onPress={() => onReply(text)} style={styles.option}>
          <Picture url={plateUrl} tint={category ?? 'plain'} style={styles.picture} />
          <View style={styles.caption}>
            <Text variant="bodyStrong" align="center">
              {text}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.md },
  texts: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 10 },
  option: { width: '48.5%' },
  picture: { aspectRatio: 1.45 },
  caption: { flexGrow: 1, justifyContent: 'center', padding: 10 },
});
