import type { permissions as english } from '../en/permissions';

export const permissions: typeof english = {
  title: 'Marca con solo llegar',
  disclosure: 'Arrivo usa tu ubicación para marcar tu entrada y tu salida, incluso con la app cerrada o sin usar.',
  points: {
    sites: { title: 'Solo en tus sitios', subtitle: 'Solo cuando llegas o te vas' },
    shifts: { title: 'Solo cerca de tus turnos', subtitle: 'Nunca en días libres ni ausencias' },
    tracking: { title: 'Sin ruta, sin rastreo', subtitle: 'Tu empresa ve dónde marcaste la entrada' },
    undo: { title: 'Siempre puedes deshacer', subtitle: 'Una notificación te da %{minutes} min' },
  },
  continue: 'Continuar',
  skip: 'Marcaré a mano',
};
