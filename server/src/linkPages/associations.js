// The files by which iOS and Android learn that our https links open the app.
// Each names no app until its setting is given.
const APP_PATHS = ['/e/*', '/g/*', '/toolbox/*'];

export function appleAssociation({appId, apple: {teamId}}) {
  const components = [
    {'/': '/e/*/calendar.ics', exclude: true},
    ...APP_PATHS.map(path => ({'/': path})),
  ];
  return {
    applinks: {
      details: teamId ? [{appIDs: [`${teamId}.${appId}`], components}] : [],
    },
  };
}

export function androidAssociation({appId, google: {certificateFingerprints}}) {
  if (certificateFingerprints.length === 0) return [];
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: appId,
        sha256_cert_fingerprints: certificateFingerprints,
      },
    },
  ];
}
