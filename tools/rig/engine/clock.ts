// The phone's clock runs while the app works, and skips the time that it would spend waiting.
const SystemDate = Date;
let offset = 0;

export const now = () => SystemDate.now() + offset;

export function setTime(time: number) {
  offset = time - SystemDate.now();
}

function PhoneDate(...args: unknown[]) {
  return Reflect.construct(SystemDate, args.length > 0 ? args : [now()]);
}
PhoneDate.prototype = SystemDate.prototype;
PhoneDate.now = now;
PhoneDate.parse = SystemDate.parse;
PhoneDate.UTC = SystemDate.UTC;

export { PhoneDate };
