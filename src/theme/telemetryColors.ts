/** From slowest to fastest. Lightness rises along the scale, so that it can be read without colour vision. */
export const speedBandColors = ['#4338CA', '#1687F8', '#21C7B7', '#A3D63A', '#FFC531'] as const;

export const gForceColors = { lateral: '#8B78F0', longitudinal: '#E8842B' } as const;
