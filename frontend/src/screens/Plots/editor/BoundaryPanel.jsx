import { areaHa } from '@leafwall/core/geo/area.js';
import { cornersOf, polygonOf } from '@leafwall/core/geo/edges.js';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import TextLink from '../../../components/buttons/TextLink';
import FieldFrame from '../../../components/inputs/FieldFrame';
import Panel from '../../../components/layout/Panel';
import SideBySide from '../../../components/layout/SideBySide';
import PlotMap from '../../../components/map/PlotMap';
import StatusPill from '../../../components/status/StatusPill';
import { useFormat } from '../../../hooks/useFormat';
import { useFormField } from '../../../hooks/useFormField';
import BoundaryDrawing from '../boundary/BoundaryDrawing';
import BoundaryWalk from '../boundary/BoundaryWalk';
import UnfinishedBoundary from './UnfinishedBoundary';

const TOOLS = { draw: BoundaryDrawing, walk: BoundaryWalk };

/** `sketch` is the draft that holds { tool, corners } from the first corner until the plot is saved. */
export default function BoundaryPanel({ sketch }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { errors, setFieldTouched } = useFormikContext();
  const { value: boundary, setValue, error } = useFormField('boundary');
  const [opened, setOpened] = useState(null);
  const [sketchIsInForm, setSketchIsInForm] = useState(false);
  const [outerRing = [], ...holes] = boundary?.coordinates ?? [];
  const Tool = TOOLS[opened?.tool];

  function keep(corners) {
    setSketchIsInForm(false);
    if (corners.length === 0) sketch.clear();
    else sketch.save({ ...opened, corners });
  }

  function confirm(corners) {
    setFieldTouched('boundary', true, false);
    setValue(polygonOf(corners, holes));
    setSketchIsInForm(true);
    setOpened(null);
  }

  return (
    <Panel
      icon="map-outline"
      title={t('plots.boundary.title')}
      badge={
        boundary &&
        !errors.boundary && (
          <StatusPill tone="good" label={format.measure('area', areaHa(boundary))} />
        )
      }
    >
      <FieldFrame error={error} hint={!boundary && !sketch.draft && t('plots.boundary.hint')}>
        {boundary && <PlotMap boundary={boundary} height={180} />}
      </FieldFrame>
      {sketch.draft && !sketchIsInForm ? (
        <UnfinishedBoundary onContinue={() => setOpened(sketch.draft)} onDiscard={sketch.clear} />
      ) : (
        <SideBySide>
          <ActionButton
            kind="tinted"
            icon="create-outline"
            label={boundary ? t('plots.boundary.edit') : t('plots.boundary.draw')}
            onPress={() =>
              setOpened({
                tool: 'draw',
                corners: cornersOf(outerRing),
                reshaping: Boolean(boundary),
              })
            }
          />
          <ActionButton
            kind="tinted"
            icon="walk-outline"
            label={t('plots.boundary.walk')}
            onPress={() => setOpened({ tool: 'walk', corners: [] })}
          />
        </SideBySide>
      )}
      {holes.length > 0 && (
        <TextLink
          label={t('plots.boundary.fillHoles', { count: holes.length })}
          onPress={() => setValue(polygonOf(cornersOf(outerRing)))}
        />
      )}
      {Tool && (
        <Tool
          start={opened}
          holes={holes}
          onChange={keep}
          onConfirm={confirm}
          onClose={() => setOpened(null)}
        />
      )}
    </Panel>
  );
}
