import type { Identification, Pest, PestSummary } from '@cranny/api-client';

const MAX_OPTION_COUNT = 4;

type CorrectionOption = { pest: PestSummary; difference: string };

/** The advisor's alternatives, then the sheet's look-alikes: a confident result may have no alternative. */
export function listCorrectionOptions(
  { pestId, alternatives }: Pick<Identification, 'pestId' | 'alternatives'>,
  pests: (PestSummary & Pick<Pest, 'lookAlikes'>)[],
): CorrectionOption[] {
  const findPest = (id: string) => pests.find((pest) => pest.id === id);
  const lookAlikes = (findPest(pestId)?.lookAlikes ?? []).flatMap((lookAlike) => {
    const pest = findPest(lookAlike.pestId);
    const isAlternative = alternatives.some((other) => other.pestId === lookAlike.pestId);
    return pest && !isAlternative ? [{ pest, difference: lookAlike.difference }] : [];
  });
  return [...alternatives, ...lookAlikes].slice(0, MAX_OPTION_COUNT);
}
