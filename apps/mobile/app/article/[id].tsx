export { ArticleScreen as default } from '@/components/guides/ArticleScreen';
