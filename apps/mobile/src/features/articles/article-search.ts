import type { Article } from '@baby-tracker/domain';
import MiniSearch from 'minisearch';

const FIELD_BOOSTS = { title: 4, keywords: 4, summary: 2, bodyMarkdown: 1 };
/** The edit distance that is allowed, as a fraction of a term's length. */
const FUZZINESS = 0.25;

/** The words of a typed question that an article on its subject need not contain. */
const STOP_WORDS = new Set(
  'a am an and are can cant do does doesnt dont for how i im in is it my of on should the to what when why with wont'.split(
    ' ',
  ),
);

function tokenizeText(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** A query of only stop words keeps them, because "a" may be the start of "alcohol". */
function tokenizeQuery(query: string): string[] {
  const terms = tokenizeText(query);
  const significantTerms = terms.filter((term) => !STOP_WORDS.has(term));
  return significantTerms.length > 0 ? significantTerms : terms;
}

function removePluralSuffix(term: string): string {
  return term.length > 3 ? term.replace(/s$/, '') : term;
}

function buildIndex(articles: readonly Article[]): MiniSearch<Article> {
  const index = new MiniSearch<Article>({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: tokenizeText,
    processTerm: removePluralSuffix,
    searchOptions: {
      boost: FIELD_BOOSTS,
      combineWith: 'AND',
      prefix: true,
      tokenize: tokenizeQuery,
    },
  });
  index.addAll(articles);
  return index;
}

/**
 * Returns a function that lists the matches of a query, best first, or every article for a blank
 * query. The index is built for the first query that is not blank.
 */
export function createArticleSearch(
  articles: readonly Article[],
): (query: string) => readonly Article[] {
  let index: MiniSearch<Article> | undefined;
  return (query) => {
    if (query.trim() === '') {
      return articles;
    }
    index ??= buildIndex(articles);
    // Fuzzy matching is only a fallback, or "sore" would also find "more" and "store".
    const exactResults = index.search(query);
    const results =
      exactResults.length > 0 ? exactResults : index.search(query, { fuzzy: FUZZINESS });
    return results.flatMap((result) => articles.find(({ id }) => id === result.id) ?? []);
  };
}
