import { deliver } from './deliver';

const file = (name) => ({ name, mimeType: 'text/plain', produce: async () => {} });
const volume = (number, count) => ({
  title: `Volume ${number}`,
  parts: ['<p>'],
  next: number < count ? { number: number + 1, make: async () => volume(number + 1, count) } : undefined,
});

function phone(changes = {}) {
  const handedOver = [];
  const take = async ({ name, produce }) => (await produce(), handedOver.push(name), name);
  const printer = {
    toPdf: ({ title }) => file(`${title}.pdf`),
    async print({ title, parts }) {
      let markup = '';
      for await (const part of parts) markup += part;
      handedOver.push(title + markup);
    },
  };
  const files = { chooseFolder: vi.fn(async () => ({ save: take })), share: take, ...changes };
  return { printer, files, handedOver, report: vi.fn(), onVolume: vi.fn() };
}

test('only a file that is known to be in a folder is a success', async () => {
  const outcome = (way, files) => deliver(way, () => file('Fees.csv'), phone(files));
  expect(await outcome('save')).toEqual({
    tone: 'success',
    title: 'Saved',
    message: '“Fees.csv” is in the folder you chose.',
  });
  expect(await outcome('save', { chooseFolder: async () => {} })).toMatchObject({
    title: 'Nothing was saved',
  });
  expect(await outcome('share')).toMatchObject({ tone: 'accent', title: expect.stringMatching(/^If you/) });
  const downloads = { chooseFolder: async () => ({ save: async () => {} }) };
  expect(await outcome('save', downloads)).toMatchObject({ tone: 'accent', title: 'Look in your downloads' });
});

test('a file that lacks something is saved with a warning', async () => {
  const make = () => ({ ...file('a.zip'), remark: () => ({ message: 'One is damaged.', warns: true }) });
  expect(await deliver('save', make, phone())).toMatchObject({
    tone: 'warning',
    message: expect.stringMatching(/chose. One is damaged.$/),
  });
});

test('a folder is chosen once for all the volumes', async () => {
  const device = phone();
  expect((await deliver('save', () => volume(1, 3), device)).message).toMatch('3 volumes are in');
  expect(device.handedOver).toEqual(['Volume 1.pdf', 'Volume 2.pdf', 'Volume 3.pdf']);
  expect(device.files.chooseFolder).toHaveBeenCalledTimes(1);
});

test.each(['print', 'share'])(
  '%s takes one volume, and lets the screen sleep behind its dialog',
  async (way) => {
    const device = phone();
    await deliver(way, () => volume(1, 3), device);
    expect(device.handedOver).toHaveLength(1);
    expect(device.onVolume.mock.calls).toMatchObject([[{ number: 2 }]]);
    expect(device.report.mock.lastCall).toMatchObject([{ waiting: true }]);
  },
);

test.each(['print', 'share', 'save'])('%s hands nothing over after a cancel', async (way) => {
  const device = phone();
  function cancel() {
    device.report.mockImplementation(() => {
      throw new Error('Canceled');
    });
  }
  const make = () =>
    way === 'print' ? (cancel(), volume(1, 1)) : { ...file('a.csv'), produce: async () => cancel() };
  await expect(deliver(way, make, device)).rejects.toThrow('Canceled');
  expect(device.handedOver).toEqual([]);
});
