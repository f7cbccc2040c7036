export const NAMES = ['Ada', 'Bo', 'Cleo', 'Dev'];
export const CROWD = [
  ...NAMES,
  'Maximiliana Featherstonehaugh',
  '🐉 Zoë',
  '李小龍',
  ...'Hal Ines Jun Kofi Lena Mateo Noor Otto Priya Quinn Rosalind Sam Tariq'.split(
    ' ',
  ),
];

export const result = phone =>
  phone.getByTestId('picker-result').filter({visible: true});

export const saved = (phone, record) =>
  phone.evaluate(
    key => JSON.parse(localStorage.getItem(key))?.state,
    `local:${record}`,
  );

/** The toolbox of a phone that is signed out and offline, with `names` on its roster. */
export async function openToolbox(
  openPhone,
  {names, ownClock, ...options} = {},
) {
  const phone = await openPhone(options);
  if (ownClock) {
    await phone.clock.install();
    await phone.relaunch();
  }
  await phone.button('Just open the toolbox').click();
  await phone.goOffline();
  if (names) {
    await phone.button('Players').click();
    await phone.field('Add names').fill(names.join(', '));
    await phone.button('Add').click();
    await phone.button('Back').click();
  }
  return phone;
}

export async function relaunchInto(phone, tool) {
  await phone.relaunch();
  await phone.button('Just open the toolbox').click();
  await phone.button(tool).click();
}

/** From now on, the phone's random source gives only `value`. */
export const fixRandomSource = (phone, value) =>
  phone.evaluate(fixed => {
    crypto.getRandomValues = array => array.fill(fixed);
  }, value);

/** Real touches, through the browser's own input pipeline. */
export function handsOn(phone) {
  const down = new Map();
  const send = (type, touchPoints, timestamp) =>
    phone.cdp.send('Input.dispatchTouchEvent', {type, touchPoints, timestamp});
  const put = type => (id, point) =>
    send(type, [...down.set(id, {id, ...point}).values()]);
  const endAll = type => () => {
    down.clear();
    return send(type, []);
  };
  return {
    press: put('touchStart'),
    move: put('touchMove'),
    lift(id) {
      const point = down.get(id);
      down.delete(id);
      return send('touchEnd', [point]);
    },
    /** Stamped a frame apart, so that its speed does not depend on the machine's. */
    async swipe(from, to) {
      const steps = 6;
      const start = Date.now() / 1000;
      for (let step = 0; step <= steps; step++) {
        const along = axis =>
          from[axis] + ((to[axis] - from[axis]) * step) / steps;
        await send(
          step === 0 ? 'touchStart' : 'touchMove',
          [{x: along('x'), y: along('y')}],
          start + step / 60,
        );
      }
      await send('touchEnd', [], start + steps / 60);
    },
    liftAll: endAll('touchEnd'),
    cancel: endAll('touchCancel'),
  };
}

export async function centreOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: Math.round(x + width / 2), y: Math.round(y + height / 2)};
}
