import type { requests as english } from '../en/requests';

export const requests: typeof english = {
  title: 'Solicitudes',
  subtitle: 'Ausencias, correcciones y sitios',
  pendingCount: { one: '1 espera una decisión', other: '%{count} esperan una decisión' },
  new: { timeOff: 'Ausencia', missingShift: 'Turno faltante', site: 'Nuevo sitio' },
  sections: { pending: 'En espera', upcoming: 'Próximas', history: 'Anteriores' },
  empty: {
    title: 'Aún no hay solicitudes',
    message: 'Pide arriba una ausencia, un turno faltante o un nuevo sitio. Para corregir un turno, ábrelo en Horas.',
  },
  titles: { correction: 'Corrección', missingShift: 'Turno faltante', voidShift: 'Quitar un turno' },
  siteDetail: 'Nuevo sitio · %{radiusM} m',
  siteFormTitle: 'Solicitar un sitio',
  mapLabel: 'Mapa de %{name}',
  states: {
    pending: 'Pendiente',
    approved: 'Aprobada',
    rejected: 'Rechazada',
    withdrawn: 'Retirada',
    cancelled: 'Cancelada',
  },
  outcome: {
    approved: 'Aprobada por %{name}',
    selfApproved: 'Autoaprobada por %{name}',
    rejected: 'Rechazada por %{name}',
    cancelled: 'Cancelada por %{name}',
    shortened: 'Acortada por %{name} (era %{dates})',
  },
  sentOn: 'Enviada el %{date}',
  outdated: 'Este turno cambió después de tu solicitud. Retírala y pide otra si sigue mal.',
  send: 'Enviar solicitud',
  sent: 'Solicitud enviada a tu encargado',
  withdraw: {
    action: 'Retirar',
    title: '¿Retirar esta solicitud?',
    pending: 'Tu encargado ya no tendrá que decidirla. Puedes volver a pedirla después.',
    approved: 'Tus turnos de esos días vuelven y avisamos a tu encargado.',
    confirm: 'Retirar solicitud',
    keep: 'Conservarla',
    done: 'Solicitud retirada',
  },
  errors: {
    notPending: 'Esta solicitud ya no espera una decisión.',
    timeOffStarted: 'Esta ausencia ya empezó. Pide a tu encargado que la cambie.',
  },
};
