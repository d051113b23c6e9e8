import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TopicRow } from './TopicRow';

interface TopicsScreenProps {
  title: string;
  introduction: string;
  topics: Record<string, { title: string; body: string }>;
}

/** A page of titled paragraphs, in the order of their translation catalogue. */
export function TopicsScreen({ title, introduction, topics }: TopicsScreenProps): ReactNode {
  return (
    <Screen title={title}>
      <ScrollContent>
        <AppText>{introduction}</AppText>
        <RowGroup>
          {Object.entries(topics).map(([name, topic]) => (
            <TopicRow key={name} {...topic} />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
