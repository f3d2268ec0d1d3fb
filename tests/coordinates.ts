export const CALGARY = {lat: 51.05, lon: -114.07};
export const EDINBURGH = {lat: 55.95, lon: -3.19};
export const HELSINKI = {lat: 60.17, lon: 24.94};
export const HOBART = {lat: -42.88, lon: 147.33};
export const MIAMI = {lat: 25.77, lon: -80.19};
export const QUITO = {lat: -0.18, lon: -78.47};
export const TROMSO = {lat: 69.65, lon: 18.96};
