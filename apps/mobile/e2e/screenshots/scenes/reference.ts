import { failRequests, fillField, pressControl, suspendRequests } from '../steps';
import { addNetworkStates, UNMATCHED_QUERY, type Scene } from './scene';

const downloadEbook = pressControl((strings) => strings.guides.ebook.download);

export const referenceScenes: Scene[] = [
  ...addNetworkStates({ name: 'pests', path: '/pests' }),
  {
    name: 'pests-empty',
    path: '/pests',
    steps: [fillField((strings) => strings.pests.search.label, UNMATCHED_QUERY)],
  },
  ...addNetworkStates({ name: 'pest', path: '/pest/european-hornet', pageCount: 4 }),
  {
    name: 'pest-zoom',
    path: '/pest/european-hornet',
    steps: [pressControl((strings) => strings.common.enlarge)],
  },
  { name: 'pest-not-found', path: '/pest/unknown' },
  { name: 'pest-long-name', path: '/pest/brown-marmorated-stink-bug' },
  ...addNetworkStates({ name: 'guides', path: '/guides' }),
  {
    name: 'guides-ebooks',
    path: '/guides',
    steps: [pressControl((strings) => strings.guides.tabs.ebook, 'tab')],
  },
  ...addNetworkStates({ name: 'article', path: '/article/bed-bug-check-after-travel' }),
  { name: 'article-not-found', path: '/article/unknown' },
  { name: 'ebook', path: '/article/bed-bug-handbook' },
  {
    name: 'ebook-downloading',
    path: '/article/bed-bug-handbook',
    steps: [suspendRequests('**/ebooks/**'), downloadEbook],
    hasPendingRequest: true,
  },
  {
    name: 'ebook-failed',
    path: '/article/bed-bug-handbook',
    steps: [failRequests('**/ebooks/**'), downloadEbook],
  },
];
