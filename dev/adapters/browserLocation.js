// A browser never prompts again after a refusal, which is what the app calls blocked.
const PERMISSIONS_BY_STATE = { granted: 'granted', prompt: 'undetermined', denied: 'blocked' };

async function getPermission() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSIONS_BY_STATE[state];
}

function getPosition() {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
    );
  });
}

async function requestPermission() {
  // Reading the position is the only way to open the browser's prompt.
  await getPosition();
  const permission = await getPermission();
  return permission === 'undetermined' ? 'denied' : permission;
}

export const browserLocation = { getPermission, requestPermission, getPosition };
