import { createSearchMatcher, createSearchText } from '../../../utils/text';

/**
 * Indexes `topics` and returns a function that finds those with every word of a query. Matches in
 * the title come first, then matches that also need the group's title, then matches in the text.
 * Within each rank, a shorter title is the closer match.
 * @template {import('./topics').Topic & { groupTitle: string }} T
 * @param {T[]} topics
 * @returns {(query: string) => T[]}
 */
export function createTopicSearch(topics) {
  const entries = topics.map((topic) => {
    const headings = [topic.title, topic.groupTitle];
    const body = [
      topic.description,
      topic.example,
      ...topic.exampleRows.map((row) => row.label),
      ...topic.choices.flatMap((choice) => [choice.name, choice.description]),
      ...topic.rules,
    ];
    const textsByRank = [[topic.title], headings, [...headings, ...body]].map((values) =>
      createSearchText(values),
    );
    return { topic, textsByRank };
  });

  return function searchTopics(query) {
    const matchesQuery = createSearchMatcher(query);
    return entries
      .map(({ topic, textsByRank }) => ({
        topic,
        rank: textsByRank.findIndex((text) => matchesQuery(text)),
      }))
      .filter(({ rank }) => rank !== -1)
      .sort(
        (first, second) =>
          first.rank - second.rank || first.topic.title.length - second.topic.title.length,
      )
      .map(({ topic }) => topic);
  };
}
