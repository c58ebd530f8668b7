import type { household as english } from '../en/household';

export const household: typeof english = {
  title: 'Ihr Haushalt',
  introduction:
    'Manche Mittel sind für Haustiere oder Kinder gefährlich. Ihre Pläne zeigen die passenden Warnungen und lassen Produkte weg, die ihnen schaden könnten.',
  privacy: 'Freiwillig und nur für Ihre Pläne verwendet.',
  saved: 'Haushalt gespeichert. Ihre Pläne berücksichtigen ihn jetzt.',
  unset: 'Haustiere, Kinder, Allergien, Miete',
  none: 'Nichts zu berücksichtigen',
  flags: {
    hasCats: { title: 'Katzen', detail: 'Manche Sprays und ätherische Öle sind für sie giftig.' },
    hasDogs: { title: 'Hunde', detail: 'Fallen und Köder müssen unerreichbar sein.' },
    hasAquarium: { title: 'Aquarium', detail: 'Manche Insektensprays töten Fische.' },
    hasSmallChildren: { title: 'Kleine Kinder', detail: 'Ändert, wo Fallen stehen dürfen.' },
    hasStingAllergy: { title: 'Stichallergie', detail: 'Jemand reagiert auf Wespen oder Bienen.' },
    isRenting: { title: 'Zur Miete', detail: 'Zeigt, wann Sie den Vermieter informieren.' },
  },
  prompt: {
    title: 'Haustiere oder Kinder zu Hause?',
    message: 'Sagen Sie uns, wer bei Ihnen lebt. Der Plan lässt dann weg, was schaden könnte.',
    accept: 'Haushalt angeben',
    dismiss: 'Nicht jetzt',
  },
};
