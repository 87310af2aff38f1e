import { computeDayLayout, type IsoDate, type Schedule } from '@mikor/schedule';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { useAppState, useRuntime } from '../../store/hooks';
import { updatePrefs } from '../../store/prefs';
import { DayChips } from './DayChips';
import { GridFrame, type GridHandle } from './GridFrame';
import { NearestStagePill } from './NearestStagePill';
import { useSelectedDay } from './use-selected-day';

interface TimetableProps {
  schedule: Schedule;
  linkedStageId: string | undefined;
}

export function Timetable({ schedule, linkedStageId }: TimetableProps) {
  const runtime = useRuntime();
  const gridRef = useRef<GridHandle>(null);
  const [viewport, setViewport] = useState<LayoutRectangle>();
  const [day, selectDate] = useSelectedDay(schedule);
  const layout = useMemo(() => computeDayLayout(schedule, day), [schedule, day]);

  const nearestStage = useAppState((state) => schedule.stagesById.get(state.nearestStageId ?? ''));
  const lastStageId = useAppState((state) => state.prefs.lastStageId);
  const automaticStageId = nearestStage?.id ?? lastStageId;
  /** Set by a link or by the user's first scroll. From then on, location does not move the grid. */
  const [pinnedColumn, setPinnedColumn] = useState(() =>
    schedule.stagesById.has(linkedStageId ?? '') ? { stageId: linkedStageId } : undefined,
  );

  useEffect(() => {
    if (nearestStage && !pinnedColumn) gridRef.current?.scrollToStage(nearestStage.id);
  }, [nearestStage, pinnedColumn]);

  function handleChooseStage(stageId: string) {
    setPinnedColumn({ stageId });
    updatePrefs(runtime, { lastStageId: stageId });
  }

  function showStage(stageId: string) {
    setPinnedColumn({ stageId });
    gridRef.current?.scrollToStage(stageId);
  }

  function handleSelectDate(date: IsoDate) {
    if (date === day.date) gridRef.current?.scrollToNow();
    selectDate(date);
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    // A browser reports an empty rectangle while the screen is hidden.
    if (nativeEvent.layout.width > 0) setViewport(nativeEvent.layout);
  }

  return (
    <>
      <DayChips schedule={schedule} selectedDate={day.date} onSelect={handleSelectDate} />
      <View testID="timetable-viewport" style={layoutStyles.fill} onLayout={handleLayout}>
        {viewport && (
          <GridFrame
            key={day.date}
            ref={gridRef}
            layout={layout}
            viewport={viewport}
            initialStageId={pinnedColumn ? pinnedColumn.stageId : automaticStageId}
            onDragStart={() => setPinnedColumn(pinnedColumn ?? { stageId: automaticStageId })}
            onChooseStage={handleChooseStage}
          />
        )}
        {nearestStage && <NearestStagePill stage={nearestStage} onPress={() => showStage(nearestStage.id)} />}
      </View>
    </>
  );
}
