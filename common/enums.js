export const LANGUAGES = ['en', 'ja'];
export const BUILDING_TYPES = ['apartment', 'house', 'commercial', 'other'];
export const ROOM_STATUSES = ['vacant', 'occupied'];
export const CONTRACT_STATUSES = ['active', 'ended'];
export const DOC_TYPES = ['statement', 'quotation', 'inspection', 'contract', 'application', 'other'];
export const MEDIA_PURPOSES = ['photo', 'video', 'document'];
export const REQUEST_TYPES = ['repair_quote', 'occupancy_application', 'other'];
export const REQUEST_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'];

export const BOARD_STATUSES = ['not_started', 'draft', 'published'];
export const INCOME_CATEGORIES = ['rent', 'common_fee', 'parking', 'other_income'];
const EXPENSE_CATEGORIES = ['management_fee', 'repair', 'utilities', 'tax', 'other_expense'];
export const CATEGORIES = [...INCOME_CATEGORIES, ...EXPENSE_CATEGORIES];
