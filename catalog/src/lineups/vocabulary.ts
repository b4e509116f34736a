const CAR_BODY =
  '[2-5]D (Sedan|Coupe|Hatchback|Liftback|Wagon|Convertible|Roadster|Targa|SUV|SUV Coupe|Convertible SUV|Pickup)';
const PICKUP_BODY =
  '((Regular|Extended|Crew|Double|Club|Quad|Mega|Access|King) Cab|SuperCab|SuperCrew|Xtracab|CrewMax|Cab Plus|Spacecab|Macrocab)( Dually)?';
const VAN_BODY =
  '(Extended )?((Cargo )?Minivan|(Cargo|Passenger|Crew|Window) Van)( (Low|Medium|High) Roof)?';
const COMBUSTION_ENGINE =
  '\\d\\.\\dL (I[2-6]|V(6|8|10|12|16)|H(4|6|12)|W(8|12|16)|Rotary)( HO)?( Turbo)?( Supercharged)?( Diesel| CNG)?( Hybrid| Plug-in Hybrid)?';

export const BODY_PATTERN = new RegExp(`^(${CAR_BODY}|${PICKUP_BODY}|${VAN_BODY})$`);
export const DRIVE_PATTERN = /^[FRA24]WD$/;
export const ENGINE_PATTERN = new RegExp(`^(${COMBUSTION_ENGINE}|Electric( Fuel Cell)?)$`);
export const NAME_PATTERN = /^[^\s,;_()]+( [^\s,;_()]+)*$/;
