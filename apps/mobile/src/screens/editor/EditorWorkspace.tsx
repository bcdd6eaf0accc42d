import { courseProblems, courseWarnings, positionOf } from '@orienteering/core';
import type { Course, EditTarget, LatLng } from '@orienteering/core';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOwnMap } from '../../components/courseFields/useOwnMaps';
import { Page } from '../../components/kit';
import { MapLayout, type CourseMapHandle } from '../../components/map';
import { useObserved } from '../../hooks/useObserved';
import { useUndoKeys } from '../../hooks/useUndoKeys';
import type { Editor } from '../../services/editing/createEditor';
import { space, themedStyles, useIsDesk } from '../../theme';
import { ControlList } from './ControlList';
import { EditorFooter } from './EditorFooter';
import { EditorHeaderButtons } from './EditorHeaderButtons';
import { EditorMap } from './EditorMap';
import { EditorTabs, tabOfField, type EditorTab } from './EditorTabs';
import { GuideBar } from './GuideBar';
import { MapSheet } from './MapSheet';
import { PointSheet } from './PointSheet';
import { SettingsFacts } from './SettingsFacts';
import { SettingsForm } from './SettingsForm';
import { UnsavedStrip } from './UnsavedStrip';
import { useEditorCommands } from './useEditorCommands';
import { ADDING, usePlacing } from './usePlacing';

interface EditorWorkspaceProps {
  editor: Editor;
  saved: Course | undefined;
  openAt: readonly LatLng[] | undefined;
}

/** A new course lacks these by nature, so they count as errors only once a save has met them. */
const NOT_YET_PLACED = ['start', 'finish', 'controls'];

export function EditorWorkspace({ editor, saved, openAt }: EditorWorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesk = useIsDesk();
  const state = useObserved(editor);
  const course = state.history.present;
  const map = useOwnMap(course.mapId);
  const mapHandle = useRef<CourseMapHandle>(null);
  const [chosenTab, setTab] = useState<EditorTab>('map');
  const [sheet, setSheet] = useState<'map' | { target: EditTarget } | null>(null);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const [mode, tools] = usePlacing(editor);
  const placing = saved?.locked || saved?.status === 'archived' ? null : tools;
  useUndoKeys(sheet ? null : placing);

  const commands = useEditorCommands(editor, saved, (paths) => {
    setHasTriedSaving(true);
    setTab(paths.map(tabOfField).includes('controls') ? 'controls' : 'settings');
  });
  const warnings = useMemo(() => courseWarnings(course), [course]);
  const found = useMemo(() => courseProblems(course), [course]);
  const problems = { ...commands.refusedFields, ...found };
  if (!hasTriedSaving) for (const path of NOT_YET_PLACED) delete problems[path];

  const selectFromList = useCallback(
    (target: EditTarget) => {
      const at = positionOf(editor.get().history.present, target);
      if (!at) return;
      tools.setMode({ kind: 'selected', target });
      mapHandle.current?.centreOn(at);
    },
    [editor, tools],
  );

  const tabs: EditorTab[] = isDesk ? ['controls', 'settings'] : ['map', 'controls', 'settings'];
  const tab = tabs.includes(chosenTab) ? chosenTab : tabs[0]!;
  const tabBar = (
    <EditorTabs
      tabs={tabs}
      current={tab}
      problemTabs={Object.keys(problems)
        .filter((path) => path !== 'finish')
        .map(tabOfField)}
      warningTabs={warnings.map((warning) => ('code' in warning ? 'controls' : 'settings'))}
      onChange={setTab}
    />
  );
  const settings = tab === 'settings' && (
    <View style={isDesk ? styles.settings : [StyleSheet.absoluteFill, styles.settings]}>
      {placing ? (
        <SettingsForm
          {...{ course, problems }}
          mapName={map?.name}
          onEdit={editor.edit}
          onChooseMap={() => setSheet('map')}
        />
      ) : (
        <SettingsFacts course={course} mapName={map?.name} />
      )}
    </View>
  );
  const isMapCovered = !isDesk && tab === 'settings';
  const footer = <EditorFooter {...{ state, commands, saved }} />;

  return (
    <>
      <Page
        title={course.name.trim() || t('editor.title')}
        actions={<EditorHeaderButtons {...{ state, commands, placing }} />}
        footer={!isDesk && footer}
      >
        <UnsavedStrip state={state} onDiscard={() => editor.discard()} />
        {!isDesk && tabBar}
        <View style={styles.fill}>
          <View style={styles.fill} aria-hidden={isMapCovered}>
            <MapLayout
              aboveFooter={!isDesk}
              fixedPanel={tab === 'controls'}
              map={
                <EditorMap
                  {...{ course, map, openAt, mode, placing }}
                  handle={mapHandle}
                  compact={!isDesk && tab === 'controls'}
                  onChooseMap={() => setSheet('map')}
                />
              }
            >
              {placing && (
                <GuideBar
                  {...{ course, mode, placing }}
                  onPlaceAtCentre={() => placing.place(mode, mapHandle.current!.centre())}
                  onEditDetails={(target) => setSheet({ target })}
                />
              )}
              {isDesk && tabBar}
              {tab === 'controls' && (
                <ControlList
                  {...{ course, problems, warnings, placing }}
                  selected={mode.kind === 'add' ? null : mode.target}
                  onSelect={selectFromList}
                />
              )}
              {isDesk && settings}
              {isDesk && <View style={styles.deskFooter}>{footer}</View>}
            </MapLayout>
          </View>
          {!isDesk && settings}
        </View>
      </Page>
      {sheet === 'map' && (
        <MapSheet
          mapId={course.mapId}
          start={course.start}
          onChange={(mapId) => editor.edit((current) => ({ ...current, mapId }))}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet && sheet !== 'map' && (
        <PointSheet
          course={course}
          target={sheet.target}
          onDone={(changed) => {
            editor.edit(() => changed);
            tools.setMode(ADDING);
            setSheet(null);
          }}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  settings: { flex: 1, backgroundColor: colors.page },
  deskFooter: { gap: space.sm, padding: space.md, borderTopWidth: 1, borderColor: colors.line },
}));
