const SIZES = { basic: 180, general: 100, common: 20 };

/** A valid checklist of 300 items, made of the given ones over and over. */
export const longChecklist = (items) =>
  Object.entries(SIZES).flatMap(([area, length]) => {
    const models = items.filter((item) => item.area === area);
    return Array.from({ length }, (_, index) => ({
      ...models[Math.floor((index * models.length) / length)],
      code: `${area[0].toUpperCase()}${String(index + 1).padStart(3, '0')}`,
      maxScore: area === 'basic' ? 0 : 1,
    }));
  });
