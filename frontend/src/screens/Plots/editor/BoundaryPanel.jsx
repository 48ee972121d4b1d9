import { areaHa } from '@leafwall/core/geo/area.js';
import { boundaryFault } from '@leafwall/core/geo/boundaryFault.js';
import { polygonOf } from '@leafwall/core/geo/edges.js';
import { useFormikContext } from 'formik';
import { useMemo, useState } from 'react';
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
import { isOutlineOf, isUnfinished, outlineOf, withBoundary } from './editorValues';
import TimeZoneField from './TimeZoneField';
import UnfinishedBoundary from './UnfinishedBoundary';

const TOOLS = { draw: BoundaryDrawing, walk: BoundaryWalk };

/** `sketch` is the draft that holds { tool, corners } from the first corner until the form is saved or discarded. */
export default function BoundaryPanel({ sketch }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, initialValues, setValues, setFieldTouched } = useFormikContext();
  const { value: boundary, setValue, error } = useFormField('boundary');
  const [opened, setOpened] = useState(null);
  const holes = boundary?.coordinates.slice(1) ?? [];
  const isValid = useMemo(() => boundaryFault(boundary) === null, [boundary]);
  const Tool = TOOLS[opened?.tool];

  function keep(draft) {
    const isNothingNew =
      draft.corners.length === 0 || isOutlineOf(initialValues.boundary, draft.corners);
    if (isNothingNew) sketch.clear();
    else sketch.save(draft);
  }

  function confirm(corners) {
    setFieldTouched('boundary', true, false);
    setValues(withBoundary(values, polygonOf(corners, holes)));
    keep({ tool: 'draw', corners, reshaping: true });
    setOpened(null);
  }

  return (
    <Panel
      icon="map-outline"
      title={t('plots.boundary.title')}
      badge={isValid && <StatusPill tone="good" label={format.measure('area', areaHa(boundary))} />}
    >
      <FieldFrame error={error} hint={!boundary && !sketch.draft && t('plots.boundary.hint')}>
        {boundary && <PlotMap boundary={boundary} height={180} />}
      </FieldFrame>
      {isUnfinished(sketch.draft, values) ? (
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
                corners: outlineOf(boundary),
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
          onPress={() => setValue(polygonOf(outlineOf(boundary)))}
        />
      )}
      {isValid && <TimeZoneField boundary={boundary} />}
      {Tool && (
        <Tool
          start={opened}
          holes={holes}
          onChange={(corners) => keep({ ...opened, corners })}
          onConfirm={confirm}
          onClose={() => setOpened(null)}
        />
      )}
    </Panel>
  );
}
