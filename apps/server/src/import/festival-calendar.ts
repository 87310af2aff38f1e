import { addDays, getBudapestDate, getDateParts, type IsoDate, type ScheduleSet } from '@mikor/schedule';

const MAX_DAYS_BEFORE_OPENING = 7;
const MAX_DAYS_AFTER_OPENING = 21;

/** The dates on which a set is plausible. They settle a missing year, the order of day and month, and a weekday. */
export class FestivalCalendar {
  readonly openingYear: number;
  private readonly firstDate: IsoDate;
  private readonly lastDate: IsoDate;
  private readonly storedDates: Set<IsoDate>;

  constructor(
    private readonly openingDay: IsoDate,
    storedSets: ScheduleSet[],
  ) {
    this.openingYear = Number(openingDay.slice(0, 4));
    this.firstDate = addDays(openingDay, -MAX_DAYS_BEFORE_OPENING);
    this.lastDate = addDays(openingDay, MAX_DAYS_AFTER_OPENING);
    this.storedDates = new Set(
      storedSets.flatMap((set) => [set.festivalDay, getBudapestDate(set.startsAt), getBudapestDate(set.endsAt)]),
    );
  }

  private isNearOpening(date: IsoDate): boolean {
    return this.firstDate <= date && date <= this.lastDate;
  }

  /** A stored date counts wherever it is, so that an export can always be imported. */
  selectPlausibleDates(dates: IsoDate[]): IsoDate[] {
    const nearDates = dates.filter((date) => this.isNearOpening(date));
    return nearDates.length > 0 ? nearDates : dates.filter((date) => this.storedDates.has(date));
  }

  /** The festival's known dates on that weekday; without any, those from the eve of the opening to a week later. */
  listDatesOnWeekday(weekdayIndex: number): IsoDate[] {
    const isOnWeekday = (date: IsoDate) => getDateParts(date).weekdayIndex === weekdayIndex;
    const knownDates = Array.from(new Set([this.openingDay, ...this.storedDates]))
      .filter((date) => this.isNearOpening(date) && isOnWeekday(date))
      .sort();
    if (knownDates.length > 0) return knownDates;
    return Array.from({ length: 8 }, (_, index) => addDays(this.openingDay, index - 1)).filter(isOnWeekday);
  }

  formatExpectation(): string {
    return `Expected a date from ${this.firstDate} to ${this.lastDate}, around the opening day ${this.openingDay}`;
  }
}
