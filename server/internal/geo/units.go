package geo

// KmPerMile is the length of the international mile.
const KmPerMile = 1.609344
