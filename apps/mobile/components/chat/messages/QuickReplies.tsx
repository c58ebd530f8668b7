import { Chip, ChipGroup } from '@/components/ui';

type QuickRepliesProps = { replies: string[]; onReply: (text: string) => void };

export function QuickReplies({ replies, onReply }: QuickRepliesProps) {
  if (replies.length === 0) return null;
  return (
    <ChipGroup>
      {replies.map((reply) => (
        <Chip key={reply} label={reply} onPress={() => onReply(reply)} />
      ))}
    </ChipGroup>
  );
}
