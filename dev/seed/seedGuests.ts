import type { Evening, SeededVenue } from './evening';

// The lengths have no common factor, so the pairs do not repeat.
const FIRST_NAMES = (
  'Marcus Sofia Theo Nia Yusuf Grace Ana Ken Bea Sam Lena Raj Omar Jules Maria Hugo Mei Carl Idris Marta Dev Ellis ' +
  'Mario Chloé Anders Fatima Luca Hana Diego Ingrid Tariq Zoë Felix Amara Björn Keiko Pavel'
).split(' ');
const LAST_NAMES = (
  'Lee Marín Brandt Clarke Demir Park Ruiz Ito Novak Ortiz Fischer Mehta Haddad Dubois Costa Alves Tanaka Sandberg ' +
  'Kamara Kowal Marwah Marsh Bianchi O’Neill Holm Rahman Moretti Kim Herrera Larsen Aziz Papas Weber Okoye Nyström ' +
  'Sato Horák Nguyen Walsh Silva Martin'
).split(' ');

async function registerGuests(
  evening: Evening,
  venue: SeededVenue,
  firstIndex: number,
  guestCount: number,
): Promise<void> {
  for (let index = firstIndex; index < firstIndex + guestCount; index += 1) {
    const { guestId } = await evening.accounts.manager.executeCommand('createGuest', {
      venueId: venue.venueId,
      firstName: String(FIRST_NAMES[index % FIRST_NAMES.length]),
      lastName: String(LAST_NAMES[index % LAST_NAMES.length]),
      memberNo: String(42 + index * 9).padStart(4, '0'),
      phone:
        index % 3 === 0 ? null : `(${200 + index}) 555-01${String(index % 100).padStart(2, '0')}`,
      birthDate:
        index % 2 === 0 ? `${1955 + (index % 45)}-0${1 + (index % 9)}-${10 + (index % 18)}` : null,
    });
    venue.guestIds.push(guestId);
    venue.unusedGuestIds.push(guestId);
  }
}

export async function seedGuests(evening: Evening): Promise<void> {
  await Promise.all([
    registerGuests(evening, evening.northRoom, 0, 140),
    registerGuests(evening, evening.riverside, 140, 60),
  ]);
}
