import type { schedule as english } from '../en/schedule';

export const schedule: typeof english = {
  title: 'Horario',
  saved: 'Horario guardado',
  everyDay: 'Todos los días',
  anySite: 'Cualquiera de sus sitios',
  overnightRange: '%{range} del día siguiente',
  noSite: 'Aún no tiene sitio. Elige uno en un turno para que funcione la entrada automática.',
  archivedSite: 'Este sitio está archivado. Elige otro.',
  unassignedSite: 'Ya no tiene este sitio. Guarda el turno para volver a asignarlo o elige otro.',
  summary: { none: 'Aún sin horario', datesOnly: 'Solo fechas sueltas' },
  weekly: {
    title: 'Cada semana',
    total: 'por semana',
    add: 'Agregar turno semanal',
    edit: 'Editar turno semanal',
    empty: {
      title: 'Aún no hay turnos semanales',
      message: 'Agrega su horario habitual. Su teléfono solo revisa la ubicación cerca de sus turnos.',
    },
  },
  dated: {
    title: 'Fechas sueltas',
    add: 'Cambiar una fecha',
    empty: 'Da un día libre u otro horario en una fecha, sin cambiar la semana.',
    shift: {
      label: 'Otro horario',
      hint: 'Reemplaza los turnos semanales de esa fecha. Agrégala dos veces para un turno partido.',
    },
    dayOff: { label: 'Día libre', hint: 'Ningún turno empieza en esa fecha.' },
  },
  fields: {
    days: 'Días',
    date: 'Fecha',
    start: 'Inicio',
    end: 'Fin',
    site: 'Sitio',
    overnight: '%{duration}, termina al día siguiente',
  },
  delete: {
    button: 'Eliminar',
    title: '¿Eliminar del horario?',
    keep: 'Conservar',
    weeklyMessage: 'El turno se quita de todas las semanas. Las horas ya trabajadas se conservan.',
    datedMessage: 'Si no hay otro cambio en esa fecha, vuelven a aplicar los turnos semanales.',
  },
  copy: {
    title: 'Copiar a otras personas',
    hint: 'Esto reemplaza sus turnos semanales y les asigna estos sitios. Sus fechas sueltas se conservan.',
    submit: { one: 'Copiar a 1 persona', other: 'Copiar a %{count} personas' },
    done: { one: 'Copiado a 1 persona', other: 'Copiado a %{count} personas' },
  },
  errors: {
    overlap: 'Se cruza con otro turno. Cambia los días o las horas.',
    noWeekday: 'Elige al menos un día.',
    pastDate: 'Elige hoy o una fecha posterior.',
  },
  mine: {
    title: 'Mis turnos',
    now: 'Ahora',
    today: 'Hoy',
    timeOff: 'Ausencia',
    empty: {
      title: 'Sin turnos en las próximas cuatro semanas',
      message: 'Tu encargado define tu horario. Igual puedes marcar a mano.',
    },
  },
};
