import type { inbox as english } from '../en/inbox';

export const inbox: typeof english = {
  title: 'Avisos',
  buttonLabel: { one: 'Avisos, 1 sin leer', other: 'Avisos, %{count} sin leer' },
  unread: 'Nuevo',
  markAllRead: 'Marcar todo como leído',
  unknownActor: 'Un encargado',
  empty: {
    title: 'Aún no hay nada',
    message: 'Aquí verás las decisiones sobre tus solicitudes y los cambios en tus horas.',
  },
  notices: {
    reconfirm: {
      title: 'Vuelve a confirmar tus horas',
      body: 'Tus horas del %{dates} cambiaron después de que las confirmaras.',
    },
    confirmReminder: {
      title: 'Es hora de confirmar tus horas',
      body: 'Revisa tus horas del %{dates} y confírmalas para la nómina.',
    },
    correctionSubmitted: { title: 'Corrección por revisar', body: '%{actor} pidió corregir un turno.' },
    timeOffSubmitted: { title: 'Ausencia por revisar', body: '%{actor} pidió una ausencia: %{dates}.' },
    siteSubmitted: { title: 'Sitio por revisar', body: '%{actor} pidió agregar %{site}.' },
    correctionApproved: { title: 'Corrección aprobada', body: '%{actor} aprobó tu corrección del %{dates}.' },
    correctionRejected: { title: 'Corrección rechazada', body: '%{actor} rechazó tu corrección del %{dates}.' },
    timeOffApproved: { title: 'Ausencia aprobada', body: '%{actor} aprobó tu ausencia: %{dates}.' },
    timeOffRejected: { title: 'Ausencia rechazada', body: '%{actor} rechazó tu ausencia: %{dates}.' },
    siteApproved: { title: 'Sitio aprobado', body: '%{actor} aprobó %{site}. Ya puedes marcar tu entrada allí.' },
    siteRejected: { title: 'Sitio rechazado', body: '%{actor} rechazó tu solicitud de agregar %{site}.' },
    entryChanged: { title: 'Tus horas cambiaron', body: '%{actor} cambió tus horas del %{dates}.' },
    timeOffShortened: { title: 'Ausencia acortada', body: '%{actor} acortó tu ausencia. Nuevas fechas: %{dates}.' },
    timeOffCancelled: { title: 'Ausencia cancelada', body: '%{actor} canceló tu ausencia: %{dates}.' },
    timeOffWithdrawn: { title: 'Ausencia retirada', body: '%{actor} retiró su ausencia: %{dates}.' },
    scheduleChanged: { title: 'Tu horario cambió', body: 'Consulta tus próximos turnos.' },
    unknown: { title: 'Nuevo aviso', body: 'Actualiza Arrivo para leerlo.' },
  },
};
