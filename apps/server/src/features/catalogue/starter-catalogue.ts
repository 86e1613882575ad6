import {
  weekdays,
  type CategoryIcon,
  type OpeningWindow,
  type Schedule,
  type ServiceInput,
  type TeamInput,
  type Weekday,
} from '@foyer/domain';

interface StarterCategory {
  name: string;
  icon: CategoryIcon;
  services: (Omit<ServiceInput, 'categoryId'> & { sharesTeam?: true })[];
}

export const hoursOnEach = (
  days: readonly Weekday[],
  ...windows: OpeningWindow[]
): Schedule['weeklyHours'] => Object.fromEntries(days.map((day) => [day, windows]));
const workdays = weekdays.slice(0, 5);

const cleaning = {
  weeklyHours: { ...hoursOnEach(workdays, ['08:00', '17:00']), sat: [['09:00', '13:00']] },
  bufferMin: 30,
} satisfies ServiceInput['schedule'];

export const starterTeam: TeamInput = { name: 'Cleaners', capacity: 2 };

export const starterCatalogue: StarterCategory[] = [
  {
    name: 'Home cleaning',
    icon: 'broom',
    services: [
      {
        name: 'Standard clean',
        summary: 'Kitchen, bathrooms, floors and dusting',
        description:
          'A regular clean of the whole apartment. We wipe the kitchen benches and appliance fronts, scrub the bathrooms, dust, vacuum and mop, and take the rubbish down. We bring our own products. Leave fresh linen on the bed and we will change it.',
        priceNote: 'From $95',
        durationMin: 120,
        notePrompt: 'Anything to focus on, or to leave alone?',
        schedule: cleaning,
        sharesTeam: true,
      },
      {
        name: 'Deep clean',
        summary: 'Top to bottom, with the oven, fridge and grout',
        description:
          'Everything in a standard clean, and then the jobs that get put off: inside the oven and fridge, the range hood filter, shower grout, skirting boards and door frames. Good before guests arrive or after a renovation. Please empty the fridge first.',
        priceNote: 'From $220',
        durationMin: 240,
        notePrompt: 'Which rooms need the most attention?',
        schedule: { ...cleaning, stepMin: 60 },
        sharesTeam: true,
      },
    ],
  },
  {
    name: 'Bicycle and vehicle care',
    icon: 'bicycle',
    services: [
      {
        name: 'Car wash in your bay',
        summary: 'A waterless hand wash where you park',
        description:
          'We wash and polish the paint, clean the wheels and glass, and dress the tyres, without moving your car. Leave the key at the desk if you would like the inside vacuumed too.',
        priceNote: 'From $45',
        durationMin: 60,
        notePrompt: 'Bay number and plate',
        asksAccess: false,
        schedule: {
          weeklyHours: hoursOnEach([...workdays, 'sat'], ['07:00', '15:00']),
          stepMin: 60,
        },
      },
      {
        name: 'Bike tune-up',
        summary: 'Brakes, gears, chain and tyres, in the bike room',
        description:
          'A mechanic adjusts the brakes and gears, cleans and oils the chain, pumps the tyres and checks every bolt. We message you before fitting any part. Leave your bike unlocked in the bike room, or its key at the desk.',
        priceNote: '$70, plus parts',
        durationMin: 60,
        notePrompt: 'Which bike is yours, and what is it doing?',
        asksAccess: false,
        schedule: {
          weeklyHours: hoursOnEach(['tue', 'thu', 'sat'], ['08:00', '14:00']),
          stepMin: 60,
        },
      },
    ],
  },
  {
    name: 'Pet services',
    icon: 'paw',
    services: [
      {
        name: 'Dog walk',
        summary: 'Half an hour around the neighbourhood',
        description:
          'A walker collects your dog from your door, walks them on the lead, and brings them home to fresh water and wiped paws. Leave the lead and harness by the door.',
        priceNote: '$25 a walk',
        durationMin: 30,
        notePrompt: "Your dog's name, and anything we should know",
        schedule: {
          weeklyHours: hoursOnEach(weekdays, ['07:00', '10:00'], ['15:00', '19:00']),
          capacity: 2,
        },
      },
      {
        name: 'Pet visit',
        summary: "Food, water and company while you're out",
        description:
          'We feed your cat or small pet, change the water, clean the litter tray and stay to play. Afterwards we message you to say how they were.',
        priceNote: '$20 a visit',
        durationMin: 30,
        notePrompt: 'What do they eat, and where is it kept?',
        schedule: { weeklyHours: hoursOnEach(weekdays, ['08:00', '11:00'], ['17:00', '20:00']) },
      },
    ],
  },
  {
    name: 'Health and wellbeing',
    icon: 'heart',
    services: [
      {
        name: 'Massage at home',
        summary: 'An hour of relaxation or remedial massage',
        description:
          'A qualified therapist brings the table, towels and oils to your apartment. All you need is a clear space of about two metres by three. Tell us beforehand if you are pregnant or recovering from an injury.',
        priceNote: '$120',
        durationMin: 60,
        notePrompt: 'Any sore spots or injuries?',
        asksAccess: false,
        schedule: {
          weeklyHours: hoursOnEach(['wed', 'thu', 'fri', 'sun'], ['12:00', '20:00']),
          bufferMin: 30,
          noticeMin: 240,
        },
      },
      {
        name: 'Personal training',
        summary: 'One to one, at your own level',
        description:
          'A session with a trainer in the building, planned around what you want to work on. Beginners are welcome. Bring a towel and water.',
        priceNote: '$75',
        durationMin: 45,
        notePrompt: 'What would you like to work on?',
        asksAccess: false,
        schedule: {
          weeklyHours: hoursOnEach(workdays, ['06:00', '09:00'], ['17:00', '20:00']),
          stepMin: 60,
        },
      },
    ],
  },
  {
    name: 'Social and lifestyle',
    icon: 'confetti',
    services: [
      {
        name: 'Private chef',
        summary: 'Three courses cooked in your kitchen',
        description:
          'A chef agrees a menu with you, shops for it, cooks and serves for up to eight people, and leaves the kitchen as they found it. Please book two days ahead.',
        priceNote: 'From $90 a guest',
        durationMin: 240,
        notePrompt: 'How many guests, and any allergies?',
        schedule: {
          weeklyHours: hoursOnEach(['thu', 'fri', 'sat', 'sun'], ['16:00', '23:00']),
          stepMin: 60,
          noticeMin: 2880,
        },
      },
      {
        name: 'Party set-up',
        summary: 'Glassware, ice and decorations, ready for your guests',
        description:
          'We bring glasses, ice and extra chairs, put up your decorations and keep a guest list at the desk. We collect everything the next morning.',
        priceNote: 'From $80',
        durationMin: 90,
        notePrompt: 'The occasion, and how many are coming',
        schedule: {
          weeklyHours: hoursOnEach(['fri', 'sat', 'sun'], ['10:00', '19:00']),
          noticeMin: 1440,
        },
      },
    ],
  },
  {
    name: 'Everyday help',
    icon: 'hand-heart',
    services: [
      {
        name: 'Everyday help',
        summary: 'Small jobs and errands. Just tell us what you need',
        description:
          'Changing a light bulb, carrying shopping up, letting a tradesperson in, watering the plants or posting a parcel. Describe the task and pick a time. If it needs longer or a specialist, we will tell you first.',
        priceNote: 'No charge',
        durationMin: 30,
        notePrompt: 'What do you need a hand with?',
        noteRequired: true,
        schedule: { weeklyHours: hoursOnEach(weekdays, ['08:00', '20:00']), noticeMin: 60 },
      },
    ],
  },
];
