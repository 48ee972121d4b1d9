const SPOTS = [
  [11.3307, 43.4709],
  [11.3317, 43.4709],
  [11.3312, 43.4712],
  [11.3307, 43.4715],
  [11.3317, 43.4715],
];

/** Stores the sample plot with up to five ready scans, of TRV 7,000, 8,000 and so on. */
export async function addScannedPlot({ addPlot, addRecord }, account, scanCount = SPOTS.length) {
  const plot = await addPlot(account);
  const addScan = (coordinates, index) =>
    addRecord(account, 'scans', {
      plotId: plot.id,
      status: 'ready',
      location: { type: 'Point', coordinates },
      heightM: 2,
      thicknessM: (7 + index) / 8,
      leafAreaM2PerM: 3 + index,
    });
  return { plot, scans: await Promise.all(SPOTS.slice(0, scanCount).map(addScan)) };
}
