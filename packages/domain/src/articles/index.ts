export * from './article-schema';
export * from './article-topics';
export * from './merge-articles';
export * from './reading-time';
export * from './suggest-article';
