import type { AnswerOption, Question } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Picture, Text } from '@/components/ui';
import { spacing, useIsLargeText, useScaledWidth } from '@/lib/theme';

import { QuickReplies } from './QuickReplies';

// Below this scaled width, captions do not fit in three columns.
const MIN_THREE_COLUMN_WIDTH = 375;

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
  const scaledWidth = useScaledWidth();
  const isDense = options.length > 4 && scaledWidth >= MIN_THREE_COLUMN_WIDTH;
  const wideStyle = useIsLargeText() ? styles.full : styles.half;
  return (
    <View style={styles.grid}>
      {options.map(({ text, plateUrl, category }) => (
        <Card
          key={text}
          label={text}
          onPress={() => onReply(text)}
          style={isDense ? styles.third : wideStyle}
        >
          <Picture
            url={plateUrl}
            tint={category ?? 'plain'}
            style={{ aspectRatio: isDense ? 1.1 : 1.45 }}
          />
          <View style={styles.caption}>
            <Text variant={isDense ? 'captionStrong' : 'bodyStrong'} align="center">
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  full: { flexBasis: '100%' },
  half: { flexBasis: '40%', flexGrow: 1, maxWidth: '49%' },
  third: { flexBasis: '30%', flexGrow: 1, maxWidth: '32%' },
  caption: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
});
