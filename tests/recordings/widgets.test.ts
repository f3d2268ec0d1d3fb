import {ovalFeed} from 'network/oval';
import {readSnapshotGrid} from 'tests/recordings/recordings';
import {createWidgetServices, listTexts} from 'tests/widgetFrames';
import {updateWidgets} from 'widgets/updateWidgets';

describe.each(['storm', 'southernHemisphere'])('in the %s scenario', scenario => {
  it.each([
    '2024-03-03T1507Z-kp6-grid-only',
    '2024-05-11T0612Z-kp8-grid-only',
    '2026-01-20T0611Z-kp7-grid-only',
    '2026-11-04T0002Z-quiet-grid-only',
  ])('the payload with the grid of %s is under 50 KB', async snapshotName => {
    const services = await createWidgetServices({scenario}, {getCloud: () => 30});
    const time = services.clock.getTime();
    const {cells} = readSnapshotGrid(snapshotName);
    services.queryClient.setQueryData(ovalFeed.queryKey, {fetchedAt: time, value: {cells, observedAt: time}});

    await updateWidgets(services);

    expect(listTexts(services.widgets.getFrame('AuroraOval'))).toContain('Updated 22:41');
    expect(Buffer.byteLength(JSON.stringify(services.widgets.payload))).toBeLessThan(50_000);
  });
});
