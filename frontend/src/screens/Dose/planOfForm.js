import { sprayerCopy } from '@leafwall/core/records/schemas/sprayer.js';
import { canopySources } from '@leafwall/core/spraying/canopySources.js';
import { plannedOperation } from '@leafwall/core/spraying/plannedRecords.js';
import { planSpray } from '@leafwall/core/spraying/planSpray.js';
import { targetsSummary } from '@leafwall/core/spraying/targets.js';
import { weakMapMemoize } from 'reselect';
import { doseFormSchema, TYPED_CANOPY } from './doseForm';
import { formLines } from './formLines';

const validOrNull = (schema, value) => (value && schema.isValidSync(value) ? value : null);

const sourcesOf = weakMapMemoize((plot, scans, scanId) => canopySources({ plot, scans, scanId }));

/** A plot with the canopy that the user chose, or else the newest that was measured or typed. */
function siteOf(plot, chosen, { planner, request: { scanId } }) {
  const sources = sourcesOf(plot, planner.scansOf(plot.id), scanId);
  const [lastDose] = planner.dosesOf(plot.id);
  const isTypedNewer = !scanId && lastDose?.trvTypedOn > sources[sources.first]?.day;
  const source = chosen.source ?? (isTypedNewer ? 'typed' : sources.first);
  if (source !== 'typed') return { plot, sources, source, canopy: sources[source] };
  const canopy = {
    trvM3Ha: validOrNull(TYPED_CANOPY.trvM3Ha, chosen.trvM3Ha),
    lwaM2Ha: validOrNull(TYPED_CANOPY.lwaM2Ha, chosen.lwaM2Ha),
    typedOn: chosen.typedOn,
  };
  return { plot, sources, source, canopy };
}

/**
 * The plan that the form gives so far: `planSpray`'s result, with the `sites` and `lines` that went
 * into it. A figure that rests on a blank or wrong field is null. `operations` is empty until the
 * plan is whole and keeps to its labels.
 */
export function planOfForm(values, { planner, request, t }) {
  const [sprayerType, tankL, waterLHa] = ['sprayerType', 'tankL', 'waterLHa'].map((name) =>
    validOrNull(doseFormSchema.fields[name], values[name]),
  );
  const savedSprayer = planner.sprayers.find(({ id }) => id === values.sprayerId);
  const sprayer = sprayerCopy({ ...savedSprayer, type: sprayerType });
  const plotIds = new Set(values.plotIds);
  const plots = planner.plots.filter(({ id }) => plotIds.has(id));
  const sites = plots.map((plot) =>
    siteOf(plot, values.canopies[plot.id] ?? {}, { planner, request }),
  );
  const lines = formLines(values, { sites, planner, request, t });

  // Water that cannot be read must not fall back on the formula's.
  const isWaterRead = values.waterLHa === waterLHa;
  const plan = planSpray({ sites: isWaterRead ? sites : [], lines, sprayerType, waterLHa });

  const isWhole =
    plan.problems.length === 0 && lines.length > 0 && lines.every(({ entry }) => entry);
  const shared = {
    plannedFor: values.plannedFor,
    startTime: values.startTime,
    target: targetsSummary(
      t,
      lines.map(({ entry }) => entry?.target),
    ),
    sprayer,
    tankL,
    waterSetByUser: waterLHa !== null,
  };
  const operations = isWhole ? plan.plots.map((one) => plannedOperation(one, shared)) : [];
  return { ...plan, sites, lines, sprayer, savedSprayer, tankL, operations };
}
