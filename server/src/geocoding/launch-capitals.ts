interface Capital {
  ibgeCode: string;
  /** Inclusive ranges of the first five digits of a CEP. */
  postcodeRanges: { first: string; last: string }[];
}

/** São Paulo, Rio de Janeiro, Belo Horizonte and Curitiba. */
export const LAUNCH_CAPITALS: Capital[] = [
  {
    ibgeCode: "3550308",
    postcodeRanges: [
      { first: "01000", last: "05999" },
      { first: "08000", last: "08499" },
    ],
  },
  { ibgeCode: "3304557", postcodeRanges: [{ first: "20000", last: "23799" }] },
  { ibgeCode: "3106200", postcodeRanges: [{ first: "30000", last: "31999" }] },
  { ibgeCode: "4106902", postcodeRanges: [{ first: "80000", last: "82999" }] },
];
