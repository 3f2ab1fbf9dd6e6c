import type { approvals as english } from '../en/approvals';

export const approvals: typeof english = {
  subtitle: 'Solicitudes de tu equipo',
  waiting: { one: '1 te espera', other: '%{count} te esperan' },
  nothingWaiting: 'No hay nada pendiente',
  kinds: { correction: 'Turnos', timeOff: 'Ausencias', site: 'Sitios' },
  empty: {
    title: 'Todo al día',
    correction: 'Cuando alguien pida corregir un turno, aparecerá aquí.',
    timeOff: 'Cuando alguien pida una ausencia, aparecerá aquí.',
    site: 'Cuando alguien pida un nuevo sitio, aparecerá aquí.',
  },
  recentDecisions: 'Decisiones recientes',
  approve: 'Aprobar',
  reject: 'Rechazar',
  confirmReject: 'Rechazar solicitud',
  rejectTitle: '¿Rechazar esta solicitud?',
  addComment: 'Agregar un comentario',
  comment: 'Comentario',
  commentHint: '%{name} lo verá.',
  draftComment: 'Tu comentario: “%{note}”',
  decided: { approve: 'Aprobaste la solicitud de %{name}', reject: 'Rechazaste la solicitud de %{name}' },
  outdated: 'El turno cambió después de esta solicitud, así que no se puede aprobar. Recházala y pide una nueva.',
  ownRequest:
    'Esta solicitud es tuya. Como no hay otro encargado, puedes aprobarla y quedará marcada como autoaprobada.',
  upcoming: {
    title: 'Quién está ausente',
    current: 'Ausentes ahora',
    later: 'Próximas',
    emptyTitle: 'Nadie está ausente',
    emptyMessage: 'Las ausencias que apruebes aparecerán aquí hasta que terminen.',
  },
  errors: {
    notPending: 'Esta solicitud ya se decidió o se retiró.',
    ownRequest: 'Otro encargado debe decidir tu propia solicitud.',
    entryOverlap: 'Estas horas ahora se cruzan con otro turno. Rechaza la solicitud o corrige primero el otro turno.',
  },
};
