import type { Identification, Turn } from '@cranny/api-client';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPlateProps } from '@/components/pests/plateProps';
import { Button, Card, CheckRow, ErrorNotice, RadioGroup, Sheet, Thumbnail } from '@/components/ui';
import { usePestsQuery } from '@/lib/pests/queries';
import { listCorrectionOptions } from '@/lib/plans/correctionOptions';
import { useCorrectionMutation } from '@/lib/plans/queries';

type CorrectionSheetProps = {
  identification: Identification;
  /** Receives the turn that the correction added to the conversation. */
  onCorrected?: (turn: Turn) => void;
  onClose: () => void;
};

/** "That's not it": rejects a result in favour of an alternative or of further questions. */
export function CorrectionSheet({ identification, onCorrected, onClose }: CorrectionSheetProps) {
  const { t } = useTranslation('plan');
  const options = listCorrectionOptions(identification, usePestsQuery().data ?? []);
  const mutation = useCorrectionMutation(identification.id);
  // One id for every attempt, so that a retry after a lost response corrects only once.
  const [messageId] = useState(() => randomUUID());
  const [chosenPestId, setChosenPestId] = useState<string | null>(null);
  const [allowsPhotoTraining, setAllowsPhotoTraining] = useState(false);

  function submitCorrection() {
    mutation.mutate(
      { id: messageId, chosenPestId, allowsPhotoTraining },
      {
        onSuccess(turn) {
          onClose();
          onCorrected?.(turn);
        },
      },
    );
  }

  return (
    <Sheet title={t('correction.title')} onClose={onClose}>
      <RadioGroup label={t('correction.title')}>
        {options.map(({ pest, difference }) => (
          <CheckRow
            key={pest.id}
            kind="option"
            title={pest.name}
            detail={difference || pest.summary}
            isChecked={chosenPestId === pest.id}
            thumbnail={<Thumbnail {...getPlateProps(pest)} />}
            onPress={() => setChosenPestId(pest.id)}
          />
        ))}
        <CheckRow
          kind="option"
          title={t('correction.askAgain')}
          detail={t('correction.askAgainDetail')}
          isChecked={chosenPestId === null}
          onPress={() => setChosenPestId(null)}
        />
      </RadioGroup>
      {identification.imageUrls.length > 0 && (
        <Card>
          <CheckRow
            kind="consent"
            title={t('correction.consent')}
            detail={t('correction.consentDetail')}
            isChecked={allowsPhotoTraining}
            onPress={() => setAllowsPhotoTraining(!allowsPhotoTraining)}
          />
        </Card>
      )}
      <ErrorNotice error={mutation.error} />
      <Button
        label={t(chosenPestId ? 'correction.submitChoice' : 'correction.submitQuestions')}
        isLoading={mutation.isPending}
        onPress={submitCorrection}
      />
    </Sheet>
  );
}
