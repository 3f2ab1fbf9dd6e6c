export const siteForm = {
  name: 'Name',
  address: 'Address',
  useMyLocation: 'Use my location',
  map: { label: 'Map of the site', dropPin: 'Tap the map to drop the pin', movePin: 'Tap the map to move the pin' },
  radius: {
    label: 'Radius',
    sliderLabel: 'Radius in meters',
    hint: '%{radiusM} m or more works best',
    warning: 'Below %{radiusM} m, phones often miss the arrival or notice it late.',
  },
  coordinates: {
    label: 'Coordinates',
    hint: 'Latitude, then longitude. You can paste them from a maps app.',
    hintWithMap: 'The pin fills these in. You can also paste them from a maps app.',
  },
  overlap: {
    title: 'Overlaps %{names}',
    message: 'Where circles overlap, a clock-in goes to the scheduled site, or else to the nearest.',
  },
  location: {
    denied: 'Location is off for Arrivo',
    servicesDisabled: 'Location is off on this phone',
    settingsMessage: 'Turn it on in Settings, or place the site by hand.',
    openSettings: 'Open Settings',
    unavailable: 'Couldn’t find your location. Try again, or place the site by hand.',
    imprecise: 'Your location may be off by %{accuracyM} m. Check it before you go on.',
  },
  errors: {
    nameRequired: 'Give the site a name.',
    pinRequired: 'Show where the site is.',
    coordinatesInvalid: 'Enter latitude and longitude like this: 40.7128, -74.0060',
    radiusRange: 'Enter a radius from %{min} to %{max} m.',
  },
};
