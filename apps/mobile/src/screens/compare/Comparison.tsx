import { LIMITS, type Run } from '@orienteering/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, Button, ListRow, Notice, Page } from '../../components/kit';
import { MapLayout } from '../../components/map';
import { OwnRaceFirst } from '../../components/OwnRaceFirst';
import { useIsPremium } from '../../hooks/useAccount';
import { openUpgrade } from '../../navigation/navigationRef';
import { space, themedStyles } from '../../theme';
import { CompareMap } from './CompareMap';
import { LegendRow } from './Legend';
import { createReplay } from './replay';
import { ReplayControls } from './ReplayControls';
import { RunnerChoice } from './RunnerChoice';
import { SplitComparison } from './SplitComparison';
import { useComparison } from './useComparison';

export function Comparison({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPremium = useIsPremium();
  const { runners, ownRaceOn, add, remove } = useComparison(run);
  const [replay] = useState(createReplay);
  const [isChoosing, setIsChoosing] = useState(false);
  const lastMs = Math.max(...runners.map(({ track }) => track?.points.at(-1)?.atMs ?? 0));
  const durationMs = Math.ceil(lastMs / 1000) * 1000;

  if (ownRaceOn) {
    return (
      <Page title={run.eventName}>
        <OwnRaceFirst />
      </Page>
    );
  }

  function invitation(): ReactElement {
    if (!run.eventId) return <Notice message={t('compare.eventGone')} />;
    if (runners.length < LIMITS.comparedTracks) {
      return (
        <Button
          look="secondary"
          icon="add"
          label={t('compare.add')}
          onPress={() => setIsChoosing(true)}
        />
      );
    }
    return (
      <AppText variant="caption" ink="muted">
        {t('compare.full', { count: LIMITS.comparedTracks })}
      </AppText>
    );
  }

  return (
    <>
      <Page title={run.eventName}>
        <MapLayout
          map={<CompareMap {...{ run, runners, replay, durationMs }} />}
          panelShare={0.45}
          fixedPanel
        >
          {durationMs > 0 && isPremium && (
            <View style={styles.replay}>
              <ReplayControls {...{ replay, durationMs }} />
            </View>
          )}
          <ScrollView tabIndex={0} contentContainerStyle={styles.details}>
            <View role="list" aria-label={t('compare.runners')}>
              {runners.map((runner) => {
                const { id } = runner.result;
                return (
                  <LegendRow
                    key={id}
                    runner={runner}
                    onRemove={id === run.id ? undefined : () => remove(id)}
                  />
                );
              })}
            </View>
            {invitation()}
            {durationMs > 0 && !isPremium && (
              <ListRow
                icon="diamond-outline"
                title={t('compare.replayTitle')}
                detail={t('compare.replayPitch')}
                onPress={() => openUpgrade('replay')}
              />
            )}
            <SplitComparison course={run.course} runners={runners} />
          </ScrollView>
        </MapLayout>
      </Page>
      {isChoosing && run.eventId && (
        <RunnerChoice
          eventId={run.eventId}
          shownIds={runners.map(({ result }) => result.id)}
          onClose={() => setIsChoosing(false)}
          onChoose={(result) => {
            add(result);
            setIsChoosing(false);
          }}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  replay: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  details: { gap: space.md, padding: space.lg, paddingTop: space.sm },
}));
