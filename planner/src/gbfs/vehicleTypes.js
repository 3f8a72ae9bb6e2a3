const TYPES_BY_FORM_FACTOR = new Map([
  ['bicycle', 'bike'],
  ['cargo_bicycle', 'bike'],
  ['moped', 'scooter'],
  ['scooter', 'scooter'],
  ['scooter_seated', 'scooter'],
  ['scooter_standing', 'scooter'],
  ['car', 'car'],
]);

/**
 * Returns a function from a `vehicle_type_id` to bike, scooter, car or undefined. A record with no
 * id takes `configuredType`, or else the first of `vehicleTypes`.
 */
export function createTypeLookup(vehicleTypes, configuredType) {
  const typesById = new Map(
    vehicleTypes.map((type) => [type.vehicle_type_id, TYPES_BY_FORM_FACTOR.get(type.form_factor)]),
  );
  const [firstType] = typesById.values();
  return (vehicleTypeId) => {
    if (vehicleTypeId === undefined) return configuredType ?? firstType;
    return typesById.has(vehicleTypeId) ? typesById.get(vehicleTypeId) : configuredType;
  };
}
