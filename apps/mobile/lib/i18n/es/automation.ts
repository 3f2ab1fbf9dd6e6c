import type { automation as english } from '../en/automation';

export const automation: typeof english = {
  title: 'Marcación automática',
  status: {
    clockInReady: 'La entrada automática está lista',
    clockOutReady: 'La salida automática está lista',
    watching: { one: 'Atento a 1 sitio hasta %{time}', other: 'Atento a %{count} sitios hasta %{time}' },
    whenYouLeave: 'Al irte del sitio se marca tu salida',
    locationOff: 'La ubicación está apagada ahora',
    backOn: 'La entrada automática vuelve: %{time}',
    off: 'La marcación automática está apagada',
    manualWorks: 'Siempre puedes marcar a mano.',
    notLoaded: 'Conéctate a internet una vez para cargar tus sitios y turnos.',
  },
  sections: { unmet: 'Requiere tu atención', met: 'Todo listo', options: 'Opciones' },
  conditions: {
    locationServices: {
      title: 'Servicios de ubicación',
      met: 'Activados',
      unmet: 'La ubicación está desactivada en este teléfono.',
    },
    locationPermission: {
      title: 'Permiso de ubicación',
      met: 'Permitido todo el tiempo',
      unmet: 'Permite la ubicación “Siempre” para que Arrivo marque tu entrada y salida con la app cerrada.',
    },
    preciseLocation: {
      title: 'Ubicación precisa',
      met: 'Activada',
      unmet: 'Activa la ubicación precisa para que Arrivo sepa cuándo estás en el sitio.',
    },
    site: {
      title: 'Tus sitios',
      met: 'Tienes un sitio',
      unmet: 'Aún no tienes un sitio. Un encargado puede asignarte uno.',
    },
    schedule: {
      title: 'Tu horario',
      met: 'Tienes turnos próximos',
      unmet: 'No tienes turnos en las próximas dos semanas.',
    },
    backgroundRefresh: {
      title: 'Actualización en segundo plano',
      met: 'Activada',
      unmet: 'Actívala para que tu teléfono pueda despertar a Arrivo.',
    },
    notifications: {
      title: 'Notificaciones',
      met: 'Activadas',
      unmet: 'No recibes recordatorios de turno y Deshacer solo aparece en la app.',
    },
  },
  fixes: {
    requestLocation: 'Permitir ubicación',
    requestNotifications: 'Permitir notificaciones',
    openAppSettings: 'Abrir Ajustes',
    openLocationSettings: 'Activar ubicación',
    requestSite: 'Solicitar un sitio',
    viewShifts: 'Ver mis turnos',
    editOwnProfile: 'Configurar',
  },
  stayReady: {
    title: 'Siempre listo entre turnos',
    subtitle: 'Sigue atento a tus sitios de noche entre días de trabajo, sin que abras Arrivo. Nunca en días libres.',
  },
  reminders: { title: 'Recordatorios de turno', subtitle: 'Antes de un turno y si no marcas a tiempo' },
  delayNote:
    'Tu teléfono puede tardar unos minutos en notar que llegaste o te fuiste. Si una hora está mal, deshazla o pide una corrección.',
};
