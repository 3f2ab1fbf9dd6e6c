import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes de la empresa',
  saved: 'Ajustes guardados',
  minutesUnit: 'min',
  adminOnly: {
    title: 'Solo los administradores cambian los ajustes',
    message: 'Pide a un administrador que haga el cambio o que te dé ese rol.',
  },
  sections: { pay: 'Pago', clocking: 'Marcaciones' },
  fields: {
    name: 'Nombre de la empresa',
    timezone: 'Zona horaria',
    payPeriodKind: 'Período de pago',
    payPeriodAnchor: 'Primer día de un período',
    weekStartDay: 'La semana empieza el',
    undoWindowMin: 'Tiempo para deshacer',
    maxPaidBreakMinutes: 'Descansos pagados de hasta',
  },
  hints: {
    timezone: 'Los horarios y los días siguen esta zona. Los turnos anteriores conservan su fecha.',
    payPeriodAnchor: 'Sirve cualquier período, pasado o futuro.',
    weekStartDay: 'Las horas semanales y las horas extra se cuentan desde este día.',
    undoWindowMin: 'Cuánto tiempo hay para deshacer una entrada o salida automática.',
    maxPaidBreakMinutes:
      'Los descansos más largos no se pagan. Con 0, no se paga ninguno. Aplica de ahora en adelante.',
  },
  payPeriodKinds: {
    weekly: 'Cada semana',
    biweekly: 'Cada dos semanas',
    semimonthly: 'Dos veces al mes (1 y 16)',
    monthly: 'Cada mes',
  },
  preview: {
    current: 'Actual',
    dayCount: { one: '1 día', other: '%{count} días' },
    effectiveFrom:
      'El cambio empieza el %{date}, después del período actual. El primer período nuevo puede ser más corto.',
  },
  payroll: { title: 'Horas extra y archivos de nómina', hint: 'Regla de horas extra y códigos de exportación' },
  errors: {
    nameRequired: 'Escribe el nombre de tu empresa.',
    timezone: 'Esta zona horaria no está disponible. Elige una ciudad cercana.',
    minutesRange: 'Escribe un número entero de %{min} a %{max}.',
  },
  checklist: {
    title: 'Prepara a tu equipo',
    progress: '%{doneCount} de %{total} listos',
    hasSite: { title: 'Agrega tu primer sitio', hint: 'Marca un lugar de trabajo en el mapa' },
    hasInvitedMember: { title: 'Invita a tu equipo', hint: 'Inician sesión con su correo' },
    hasScheduledMember: { title: 'Define un horario', hint: 'Asigna a alguien un sitio y sus turnos' },
    hasEntry: { title: 'Mira la primera entrada', hint: 'Ocurre cuando llegan a un turno' },
  },
};
