export { ArticleScreen as default } from '../../components/articles/ArticleScreen';
