import type { siteForm as english } from '../en/siteForm';

export const siteForm: typeof english = {
  name: 'Nombre',
  address: 'Dirección',
  useMyLocation: 'Usar mi ubicación',
  map: {
    label: 'Mapa del sitio',
    dropPin: 'Toca el mapa para poner el pin',
    movePin: 'Toca el mapa para mover el pin',
  },
  radius: {
    label: 'Radio',
    sliderLabel: 'Radio en metros',
    hint: 'Mejor con %{radiusM} m o más',
    warning: 'Con menos de %{radiusM} m, los teléfonos suelen detectar tarde la llegada o no detectarla.',
  },
  coordinates: {
    label: 'Coordenadas',
    hint: 'Latitud y luego longitud. Puedes pegarlas desde una app de mapas.',
    hintWithMap: 'El pin las completa. También puedes pegarlas desde una app de mapas.',
  },
  overlap: {
    title: 'Se cruza con %{names}',
    message: 'Donde los círculos se cruzan, la entrada va al sitio del horario o, si no, al más cercano.',
  },
  location: {
    denied: 'Arrivo no tiene acceso a tu ubicación',
    servicesDisabled: 'La ubicación está desactivada',
    settingsMessage: 'Actívala en Ajustes o ubica el sitio a mano.',
    openSettings: 'Abrir Ajustes',
    unavailable: 'No encontramos tu ubicación. Inténtalo de nuevo o ubica el sitio a mano.',
    imprecise: 'Tu ubicación puede fallar por %{accuracyM} m. Revísala antes de seguir.',
  },
  errors: {
    nameRequired: 'Ponle un nombre al sitio.',
    pinRequired: 'Indica dónde está el sitio.',
    coordinatesInvalid: 'Escribe la latitud y la longitud así: 40.7128, -74.0060',
    radiusRange: 'Escribe un radio de %{min} a %{max} m.',
  },
};
