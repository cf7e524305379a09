import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Card, Skeleton, SkeletonGroup, Text, useIsLargeText, type TextTone } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';

interface AmountTileProps {
  title: string;
  /** Undefined until the query has data. */
  content: { cents: number; tone: TextTone; caption: string } | undefined;
  hasError: boolean;
  onPress: () => void;
}

export function AmountTile({ title, content, hasError, onPress }: AmountTileProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const isLoading = content === undefined && !hasError && !isOffline;

  return (
    <Card onPress={onPress} className={isLargeText ? 'basis-full' : 'grow basis-[150px]'}>
      <Text variant="caption" tone="secondary">
        {title}
      </Text>
      {isLoading ? (
        <SkeletonGroup>
          <View className="h-10 justify-center gap-2">
            <Skeleton className="h-4 w-24 rounded-full" />
            <Skeleton className="h-3 w-20 rounded-full" />
          </View>
        </SkeletonGroup>
      ) : (
        <>
          {content ? (
            <Amount cents={content.cents} size="heading" tone={content.tone} />
          ) : (
            <Text variant="heading">–</Text>
          )}
          <Text variant="caption" tone="secondary">
            {content?.caption ?? t('home.unavailable')}
          </Text>
        </>
      )}
    </Card>
  );
}
