import fs from 'node:fs';

function getUserSortKey({ user = 'meera' }) {
  return typeof user === 'string' ? user : '';
}

/**
 * Each file in scenes/ exports `scenes`: the screens and states of one feature in the demo studio.
 * A scene is `{ name, path?, user?, prepare?, changesDevice?, readyText }`. `user` is a key of
 * `DEMO_PEOPLE` (default `meera`), null for signed out, or an async function that returns a user.
 * `prepare(page)` reaches the state without changing the demo studio; if it changes what the device
 * stores or its network, `changesDevice` gives the scene its own device.
 * `readyText` shows once the scene is drawn. The result is grouped by user.
 */
export async function loadScenes() {
  const fileNames = fs.readdirSync(new URL('scenes', import.meta.url));
  const sceneLists = await Promise.all(
    fileNames.map(async fileName => {
      const { scenes } = await import(`./scenes/${fileName}`);
      return scenes.map(scene => ({
        ...scene,
        name: `${fileName.replace('.js', '')}-${scene.name}`,
      }));
    }),
  );
  return sceneLists
    .flat()
    .sort((first, second) => getUserSortKey(first).localeCompare(getUserSortKey(second)));
}
