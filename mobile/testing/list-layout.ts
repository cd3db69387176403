// Stands in for FlashList's measuring module: Jest lays nothing out for a list to measure.
const box = (height: number) => () => ({ x: 0, y: 0, width: 360, height });

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: box(740),
  measureFirstChildLayout: box(740),
  measureItemLayout: box(100),
};
