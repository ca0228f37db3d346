export { ArticleScreen as default } from '../../../features/articles/article-screen';
