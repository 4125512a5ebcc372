export interface DataServices {}
